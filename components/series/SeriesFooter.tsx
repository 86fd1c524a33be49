import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { colors } from '@/src/theme';

import type { useSeriesEditor } from './useSeriesEditor';

interface SeriesFooterProps {
  editor: ReturnType<typeof useSeriesEditor>;
  onSetGoal: () => void;
}

export function SeriesFooter({ editor, onSetGoal }: SeriesFooterProps) {
  const { t } = useTranslation();
  const { seriesLayout, isNew, isSaving } = editor;
  const count = editor.previewCues.length;
  const requestedCount = seriesLayout?.requestedCount ?? 0;

  function getSubmitLabel(): string {
    if (count < requestedCount)
      return t(isNew ? 'series.addFitting' : 'series.saveFitting', { count, requestedCount });
    return isNew ? t('timeline.addCues', { count }) : t('common.save');
  }

  return (
    <Footer>
      <Row>
        {!isNew && (
          <Button
            label={t('series.delete')}
            color={colors.danger}
            isDisabled={isSaving}
            onPress={editor.deleteSeries}
          />
        )}
        {editor.needsGoal ? (
          <Button
            variant="filled"
            icon="stopwatch"
            label={t('series.setGoal')}
            onPress={onSetGoal}
            style={layout.fill}
          />
        ) : (
          <Button
            variant="filled"
            label={getSubmitLabel()}
            // An invalid rule leaves the button enabled, because submitting reveals its errors.
            isDisabled={!editor.cueForm.canSave || (seriesLayout !== null && count === 0)}
            isBusy={isSaving}
            onPress={editor.submitSeries}
            style={layout.fill}
          />
        )}
      </Row>
    </Footer>
  );
}
