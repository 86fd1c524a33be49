import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

interface FigureRowProps {
  avatar: ReactNode;
  title: string;
  description?: string;
  figure: string;
  caption?: string;
  captionColor?: string;
}

/** A list row with an avatar, a title and a trailing figure. */
export function FigureRow({
  avatar,
  title,
  description,
  figure,
  caption,
  captionColor = colors.muted,
}: FigureRowProps) {
  return (
    <Row accessible style={styles.row}>
      {avatar}
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!description && (
          <Text variant="caption" color={colors.muted} numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        <Text variant="figure">{figure}</Text>
        {!!caption && (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: 10, borderColor: colors.border, borderTopWidth: 1 },
  figures: { maxWidth: '45%', alignItems: 'flex-end' },
});
