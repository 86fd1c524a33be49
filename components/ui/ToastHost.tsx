import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { dismissToast, registerToastHost, toastStore } from '@/src/store/toastStore';
import { colors, radii, sizes, spacing } from '@/src/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';
import { Text } from './Text';

const SUCCESS_TIMEOUT_MS = 3000;
const HEADER_CLEARANCE = 60;

/** Shows the current toast. A success lets touches through and expires; an error stays until closed. */
export function ToastHost() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const toast = useStore(toastStore, (state) =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'error') return;
    const timeoutId = setTimeout(dismissToast, SUCCESS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  const color = isError ? colors.danger : colors.success;

  return (
    <View
      style={[styles.host, { top: insets.top + HEADER_CLEARANCE }, !isError && styles.passThrough]}
    >
      <Row
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, layout.column, { borderColor: color }]}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
        <Text variant="label" style={layout.fill}>
          {toast.message}
        </Text>
        {isError && <IconButton label={t('common.dismiss')} icon="close" onPress={dismissToast} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.md, right: spacing.md },
  passThrough: { pointerEvents: 'none' },
  toast: {
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.md,
    borderWidth: 1,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
});
