import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import type { Cue } from '@/src/plan/cue';
import { MAX_CUE_COUNT } from '@/src/plan/plan';

interface CueActions {
  editCue: (cue: Cue) => void;
  duplicateCue: (cue: Cue) => void;
  deleteCue: (cue: Cue) => void;
  editSeries: (seriesId: string) => void;
  deleteSeries: (seriesId: string) => void;
}

interface CueActionsSheetProps {
  cue: Cue;
  isPlanFull: boolean;
  actions: CueActions;
  onClose: () => void;
}

export function CueActionsSheet({ cue, isPlanFull, actions, onClose }: CueActionsSheetProps) {
  const { t } = useTranslation();
  const { seriesId } = cue;

  function closeAndRun<Target>(action: (target: Target) => void, target: Target) {
    onClose();
    action(target);
  }

  return (
    <Sheet title={cue.title} onClose={onClose}>
      <ScrollContent>
        <View>
          <ListRow
            label={t('timeline.edit')}
            icon="create"
            onPress={() => closeAndRun(actions.editCue, cue)}
          />
          <ListRow
            label={t('timeline.duplicate')}
            description={isPlanFull ? t('timeline.planFull', { max: MAX_CUE_COUNT }) : undefined}
            icon="copy"
            isDisabled={isPlanFull}
            onPress={() => closeAndRun(actions.duplicateCue, cue)}
          />
          <ListRow
            label={t('common.delete')}
            icon="trash"
            isDestructive
            onPress={() => closeAndRun(actions.deleteCue, cue)}
          />
        </View>
        {seriesId !== null && (
          <View>
            <ListRow
              label={t('series.editTitle')}
              icon="repeat"
              onPress={() => closeAndRun(actions.editSeries, seriesId)}
            />
            <ListRow
              label={t('series.delete')}
              icon="trash"
              isDestructive
              onPress={() => closeAndRun(actions.deleteSeries, seriesId)}
            />
          </View>
        )}
      </ScrollContent>
    </Sheet>
  );
}
