import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { ModalHost } from './ModalHost';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** When true, dismissing the sheet asks for confirmation first. */
  hasUnsavedChanges?: boolean;
  /** Typically ScrollContent, then a Footer. */
  children: ReactNode;
}

/** A modal bottom sheet, shown while mounted. */
export function Sheet({ title, onClose, hasUnsavedChanges = false, children }: SheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirming(true) : onClose;

  return (
    <ModalHost label={title}>
      <Overlay isCovered={isConfirming} alignment="flex-end" onDismiss={requestClose}>
        <SheetSurface onDismiss={requestClose}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" style={layout.fill}>
              {title}
            </Text>
            <IconButton
              label={t('common.close')}
              icon="close"
              color={colors.muted}
              onPress={requestClose}
            />
          </Row>
          {children}
        </SheetSurface>
      </Overlay>
      {isConfirming && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </ModalHost>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
