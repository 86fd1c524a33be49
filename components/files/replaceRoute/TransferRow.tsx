import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useSettings';
import type { CueTransfer } from '@/src/plan/replaceRoute/cueTransfer';
import { colors } from '@/src/theme';

interface TransferRowProps {
  transfer: CueTransfer;
  onToggleKept: (cueId: string) => void;
}

export function TransferRow({ transfer, onToggleKept }: TransferRowProps) {
  const { t } = useTranslation();
  const { formatDistance, formatProximity } = useFormatter();
  const { status, oldCue, newCue, offsetM, isKept } = transfer;
  const values = {
    from: formatDistance(oldCue.distanceFromStartM, 2),
    to: formatDistance(newCue.distanceFromStartM, 2),
    offset: formatProximity(offsetM),
  };

  return (
    <Row style={styles.row}>
      <CueKindAvatar kind={oldCue.kind} size={32} />
      {status === 'unmatched' ? (
        <View style={layout.fill}>
          <SwitchRow
            label={t('replaceRoute.row.keep', { title: oldCue.title })}
            description={t(`replaceRoute.row.${isKept ? 'kept' : 'removed'}`, values)}
            value={isKept}
            onValueChange={() => onToggleKept(oldCue.id)}
          />
        </View>
      ) : (
        <LabelStack
          title={oldCue.title}
          description={t(`replaceRoute.row.${status === 'moved' ? 'moved' : 'shifted'}`, values)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
});
