import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles } from '../constants/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color },
        isCentered && { textAlign: 'center' },
        // iOS shrinks text to 4 pt if a fixed line height exceeds its rounded frame.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
