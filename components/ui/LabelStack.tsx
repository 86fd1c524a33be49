import { View } from 'react-native';

import { colors } from '@/src/theme';

import { layout } from './layout';
import { Text } from './Text';

interface LabelStackProps {
  title: string;
  description?: string;
  color?: string;
}

/** A title over a muted description, filling the free width of a row. */
export function LabelStack({ title, description, color }: LabelStackProps) {
  return (
    <View style={layout.fill}>
      <Text variant="strong" color={color}>
        {title}
      </Text>
      {!!description && (
        <Text variant="caption" color={colors.muted}>
          {description}
        </Text>
      )}
    </View>
  );
}
