import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DeliveryText } from '@/src/plan/delivery/deliveryTemplate';
import { colors, cueKindColors, radii, spacing } from '@/src/theme';

const CASE_COLOR = '#48484c';

export function WatchCardPreview({ delivery }: { delivery: DeliveryText }) {
  const { t } = useTranslation();
  const { kind, title, action, detail, checklist, note, facts } = delivery;
  const color = cueKindColors[kind];
  const renderLines = (lines: string[], lineColor: string, icon?: 'ellipse-outline') =>
    lines.filter(Boolean).map((line, index) => (
      <Text key={index} variant="micro" color={lineColor} isCentered style={styles.line}>
        {icon && <Icon name={icon} size={10} color={color} />}
        {icon ? ` ${line}` : line}
      </Text>
    ));

  return (
    <View role="group" aria-label={t('cueForm.preview.watch')} style={styles.watch}>
      <View style={styles.case}>
        <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.face}>
          <Icon name={cueKindIcons[kind]} size={24} color={color} />
          <Text variant="strong" isCentered style={styles.text}>
            {title}
          </Text>
          {!!action && (
            <Text variant="label" color={color} isCentered style={styles.text}>
              {action}
            </Text>
          )}
          {renderLines([detail], colors.text)}
          {renderLines(checklist, colors.text, 'ellipse-outline')}
          {renderLines([note], colors.text)}
          {renderLines(facts, colors.muted)}
        </ScrollView>
      </View>
      <View style={styles.crown} />
    </View>
  );
}

const styles = StyleSheet.create({
  watch: { flexDirection: 'row' },
  case: {
    width: 160,
    height: 192,
    overflow: 'hidden',
    backgroundColor: colors.watchFace,
    borderColor: CASE_COLOR,
    borderRadius: 38,
    borderWidth: 4,
  },
  crown: {
    width: 5,
    height: 28,
    marginTop: 44,
    backgroundColor: CASE_COLOR,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
  },
  text: { alignSelf: 'stretch' },
  line: { alignSelf: 'stretch', fontWeight: '400' },
});
