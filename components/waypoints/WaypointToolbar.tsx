import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CueKindCountChips } from '@/components/cue/CueKindCountChips';
import { Chip } from '@/components/ui/Chip';
import { LabelStack } from '@/components/ui/LabelStack';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { WaypointSelection } from '@/hooks/useWaypointSelection';
import type { CueKind } from '@/src/plan/cue';
import { MAX_CUE_COUNT } from '@/src/plan/plan';
import { isSuggested } from '@/src/plan/waypoints/selection';
import { spacing } from '@/src/theme';

/** The count of the selection, and its bulk controls. */
export function WaypointToolbar({ selection }: { selection: WaypointSelection }) {
  const { t } = useTranslation();
  const { candidates, capacity, selectedCount, isFull, isSelected, toggleGroup } = selection;
  const listOfKind = (kind: CueKind) => candidates.filter(({ content }) => content.kind === kind);
  const isPartlySuggested = candidates.some(isSuggested) && !candidates.every(isSuggested);
  const selectLabelKey = isPartlySuggested ? 'waypoints.selectSuggested' : 'waypoints.selectAll';
  const areAllAdded = candidates.every(({ isAdded }) => isAdded);
  const itemKinds = candidates.map(({ content }) => content.kind);

  return (
    <View style={styles.toolbar}>
      <Row>
        <LabelStack
          title={t('waypoints.listTitle')}
          description={t('waypoints.count', { selectedCount, total: candidates.length, capacity })}
        />
        <Chip
          role="button"
          label={t(selectedCount > 0 ? 'waypoints.deselectAll' : selectLabelKey)}
          isDisabled={capacity === 0 || (selectedCount === 0 && areAllAdded)}
          onPress={() => toggleGroup(candidates)}
        />
      </Row>
      {new Set(itemKinds).size > 1 && (
        <CueKindCountChips
          role="checkbox"
          itemKinds={itemKinds}
          isSelected={(kind) => listOfKind(kind).some(isSelected)}
          onPress={(kind) => toggleGroup(listOfKind(kind))}
        />
      )}
      {candidates.length > capacity && (
        <Notice
          tone={isFull ? 'warning' : 'info'}
          message={t('waypoints.limit', { count: capacity, max: MAX_CUE_COUNT })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm },
});
