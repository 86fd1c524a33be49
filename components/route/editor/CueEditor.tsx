import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CueFormFields } from '@/components/cue/form/CueFormFields';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SheetSurface } from '@/components/ui/SheetSurface';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Cue } from '@/src/plan/cue';
import type { DraftSource } from '@/src/plan/placing';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';
import { showToast } from '@/src/store/toastStore';

import { DraftNotices } from './DraftNotices';
import { EditorFooter } from './EditorFooter';
import { EditorStrip } from './EditorStrip';
import { PassChips } from './PassChips';
import { PositionControl } from './PositionControl';
import { useCueDraft } from './useCueDraft';

interface CueEditorProps {
  plan: Plan;
  route: Route;
  source: DraftSource;
  onClose: () => void;
  onDuplicate: (cue: Cue) => void;
  onEditSeries: (seriesId: string) => void;
}

export function CueEditor({
  plan,
  route,
  source,
  onClose,
  onDuplicate,
  onEditSeries,
}: CueEditorProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useLayoutSize();
  const [isFinished, setIsFinished] = useState(false);
  const draft = useCueDraft(plan, route, source);
  const { id, distanceM } = draft.placements[draft.activeIndex];
  const { storedCue } = source;
  const seriesId = storedCue?.seriesId;

  function deleteCue(cue: Cue) {
    draft.deleteCue(cue.id, () => {
      showToast('success', t('cueEditor.deleted', { title: cue.title }));
      setIsFinished(true);
    });
  }

  function duplicateCue(cue: Cue) {
    if (!draft.isDirty) return onDuplicate(cue);
    draft.saveCues(([savedCue]) => {
      showToast('success', t('cueEditor.duplicated'));
      onDuplicate(savedCue);
    });
  }

  function saveAndClose() {
    // Writing an unchanged cue would mark the watch's copy as outdated.
    if (storedCue && !draft.isDirty) setIsFinished(true);
    else draft.saveCues(() => setIsFinished(true));
  }

  return (
    <View onLayout={onLayout} style={layout.fill}>
      {size && (
        <EditorStrip
          title={t(storedCue ? 'cueEditor.editTitle' : 'cueEditor.newTitle')}
          route={route}
          draft={draft}
          screenSize={size}
        />
      )}
      {/* The sheet pads for the defaultCamera bar itself, so it extends over the screen's inset. */}
      <SheetSurface onDismiss={onClose} style={[layout.fill, { marginBottom: -insets.bottom }]}>
        <PositionControl
          plan={plan}
          route={route}
          cursor={draft.cursor}
          input={draft.distanceInput}
        />
        <ScrollContent>
          <DraftNotices draft={draft} />
          {draft.placements.length > 1 && <PassChips draft={draft} />}
          {!!seriesId && (
            <ListRow
              label={t('cueEditor.series.edit')}
              description={t('cueEditor.series.description')}
              icon="repeat"
              onPress={() => onEditSeries(seriesId)}
            />
          )}
          <CueFormFields
            form={draft.form}
            plan={plan}
            route={route}
            distanceM={distanceM}
            cueId={id}
          />
        </ScrollContent>
        <EditorFooter
          draft={draft}
          onSave={saveAndClose}
          storedCueActions={
            storedCue && {
              onDelete: () => deleteCue(storedCue),
              onDuplicate: () => duplicateCue(storedCue),
            }
          }
        />
      </SheetSurface>
      <UnsavedChangesGuard hasUnsavedChanges={draft.isDirty} isSaved={isFinished} />
    </View>
  );
}
