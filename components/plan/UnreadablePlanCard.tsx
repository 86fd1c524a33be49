import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import type { UnreadableReason } from '@/src/services/planStore';
import { colors } from '@/src/theme';

interface UnreadablePlanCardProps {
  reason: UnreadableReason;
  onDelete: () => void;
}

export function UnreadablePlanCard({ reason, onDelete }: UnreadablePlanCardProps) {
  const { t } = useTranslation();
  const title = t(`plans.unreadable.${reason}.title`);
  return (
    <Card>
      <Row>
        <IconAvatar icon="warning" color={colors.warning} />
        <LabelStack title={title} description={t(`plans.unreadable.${reason}.message`)} />
        <IconButton
          label={t('plans.delete.label', { name: title })}
          icon="trash"
          color={colors.danger}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}
