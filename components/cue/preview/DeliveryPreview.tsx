import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TestAlertButton } from '@/components/cue/TestAlertButton';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { CueContent } from '@/src/plan/cue';
import { type DraftPlacement, previewDelivery } from '@/src/plan/delivery/preview';
import { REMINDER_DISTANCE_M } from '@/src/plan/delivery/reminder';

import { NotificationPreview } from './NotificationPreview';
import { WatchCardPreview } from './WatchCardPreview';

const STAGES = ['cue', 'reminder'] as const;

interface DeliveryPreviewProps {
  content: CueContent;
  placement: DraftPlacement;
}

export function DeliveryPreview({ content, placement }: DeliveryPreviewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedStage, setSelectedStage] = useState<(typeof STAGES)[number]>('cue');
  const isReminder = content.repeatReminder && selectedStage === 'reminder';
  const reminderDistanceM = isReminder ? REMINDER_DISTANCE_M : undefined;
  const delivery = previewDelivery(content, placement, formatter, reminderDistanceM);

  return (
    <View style={styles.preview}>
      <Row style={styles.header}>
        <Text variant="heading" role="heading">
          {t('cueForm.preview.title')}
        </Text>
        {content.repeatReminder && (
          <ChipGroup label={t('cueForm.preview.title')} isLabelHidden>
            {STAGES.map((stage) => (
              <Chip
                key={stage}
                label={t(`cueForm.preview.${stage}`)}
                isSelected={stage === selectedStage}
                onPress={() => setSelectedStage(stage)}
              />
            ))}
          </ChipGroup>
        )}
      </Row>
      <View style={styles.devices}>
        <WatchCardPreview delivery={delivery} />
        <NotificationPreview {...delivery.notification} />
      </View>
      <TestAlertButton alert={delivery} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 12 },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  devices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
});
