import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { textVariants } from '../theme/typography';
import { useFontScale } from '../theme/useFontScale';
import { Text, type TextProps } from './Text';

/** An upper bound on the mean advance width of a formatted number in Inter, in em. */
const CHARACTER_WIDTH_EM = 0.62;
/** The width of `%` beyond that of a digit, in characters. */
const PERCENT_SIGN_EXTRA_WIDTH = 0.7;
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
  const scale = useFontScale();
  const base = textVariants[variant];
  const characterCount =
    value.length +
    (value.endsWith('%') ? PERCENT_SIGN_EXTRA_WIDTH : 0) +
    (unit ? (unit.length + 1) * UNIT_SCALE : 0);
  const lineHeight = base.lineHeight * scale;
  const fontSize = Math.min(base.fontSize * scale, width / (characterCount * CHARACTER_WIDTH_EM));
  return (
    // A hidden screen reports a width of 0.
    <View
      style={{ alignSelf: 'stretch' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Text {...props} variant={variant} allowFontScaling={false} style={{ fontSize, lineHeight }}>
        {value}
        {unit !== '' && (
          <Text
            weight="semibold"
            tone="neutral"
            allowFontScaling={false}
            // Android applies the line height of a nested Text to the whole line.
            style={[
              { fontSize: fontSize * UNIT_SCALE },
              Platform.OS === 'android' && { lineHeight },
            ]}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
    </View>
  );
}
