import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/ThemeContext';
import {
  fontFamilies,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`, for text on a solid fill. */
  color?: string;
  weight?: FontWeight;
  align?: 'center' | 'right';
  isTabular?: boolean;
  /** Limits font scaling, for text in a cell of fixed size. */
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  flex?: boolean;
}

/** Android limits `fontSize` by `maxFontSizeMultiplier`, but scales `lineHeight` without a limit. */
function limitLineHeight(lineHeight: number, maxFontScale: number): number {
  if (Platform.OS !== 'android') return lineHeight;
  return lineHeight * Math.min(1, maxFontScale / PixelRatio.getFontScale());
}

export function Text({
  variant = 'body',
  tone,
  color,
  weight,
  align,
  isTabular,
  isCompact,
  flex,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        textVariants[variant],
        {
          color: color ?? (tone ? theme.tones[tone].text : theme.text),
          lineHeight: limitLineHeight(textVariants[variant].lineHeight, maxFontScale),
          textAlign: align,
          maxWidth: '100%',
        },
        flex ? { flex: 1 } : { flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
