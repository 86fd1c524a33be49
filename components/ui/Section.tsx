import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  icon?: IconName;
  children: ReactNode;
}

export function Section({ title, icon, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row>
        {icon && <Icon name={icon} color={colors.accent} />}
        <Text variant="heading" role="heading" style={layout.fill}>
          {title}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
