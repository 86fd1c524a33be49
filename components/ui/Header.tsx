import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  subtitleColor?: string;
  isModal?: boolean;
  /** Trailing actions. */
  children?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function Header({
  title,
  subtitle,
  subtitleColor = colors.muted,
  isModal = false,
  children,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t(isModal ? 'common.close' : 'common.back')}
        icon={isModal ? 'chevron-down' : 'chevron-back'}
        color={colors.accent}
        onPress={navigation.goBack}
      />
      <View style={layout.fill}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
