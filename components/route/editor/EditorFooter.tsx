import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/src/theme';

import type { CueDraft } from './useCueDraft';

interface EditorFooterProps {
  draft: CueDraft;
  onSave: () => void;
  /** Null for a cue that has not been saved yet. */
  storedCueActions: { onDelete: () => void; onDuplicate: () => void } | null;
}

export function EditorFooter({ draft, onSave, storedCueActions }: EditorFooterProps) {
  const { t } = useTranslation();
  const { placements, canSave, isPending } = draft;

  return (
    <Footer>
      <Row>
        {storedCueActions && (
          <>
            <Button
              label={t('common.delete')}
              color={colors.danger}
              isDisabled={isPending}
              onPress={storedCueActions.onDelete}
              style={styles.delete}
            />
            <IconButton
              label={t('cueEditor.duplicate')}
              icon="copy-outline"
              variant="tinted"
              isDisabled={!canSave || isPending}
              onPress={storedCueActions.onDuplicate}
            />
          </>
        )}
        <Button
          label={
            placements.length > 1
              ? t('cueEditor.saveAll', { count: placements.length })
              : t('common.save')
          }
          variant="filled"
          isDisabled={!canSave || isPending}
          onPress={onSave}
          style={layout.fill}
        />
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  delete: { paddingHorizontal: spacing.lg },
});
