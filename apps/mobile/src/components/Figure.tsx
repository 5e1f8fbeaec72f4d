import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, textVariants } from '../theme/typography';
import { Text, type TextProps } from './Text';

/** An upper bound on the mean advance width of a formatted number in Inter, in em. */
const CHARACTER_WIDTH_EM = 0.62;
const UNIT_SCALE = 0.55;

interface FigureProps extends Pick<TextProps, 'variant' | 'tone' | 'align' | 'testID'> {
  value: string;
  unit?: string;
}

/** A number on one line. It shrinks to the available width, because a clipped amount misleads. */
export function Figure({
  value,
  unit = '',
  variant = 'figure',
  ...props
}: FigureProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const base = textVariants[variant];
  const characterCount = value.length + (unit ? (unit.length + 1) * UNIT_SCALE : 0);
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const fontSize = Math.min(base.fontSize * scale, width / (characterCount * CHARACTER_WIDTH_EM));
  return (
    // A hidden screen reports a width of 0.
    <View
      style={{ alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Text
        {...props}
        variant={variant}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: base.lineHeight * scale }}
      >
        {value}
        {unit !== '' && (
          <Text
            weight="semibold"
            tone="neutral"
            allowFontScaling={false}
            style={{ fontSize: fontSize * UNIT_SCALE }}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
    </View>
  );
}
