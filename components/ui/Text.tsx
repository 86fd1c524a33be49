import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from '@/src/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

/** System text scaling stops at this size, so headings stay on screen at accessibility sizes. */
const MAX_SCALED_FONT_SIZE = 32;
const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  style,
  ...props
}: TextProps) {
  const textStyle = typography[variant];
  const maxScale = Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
