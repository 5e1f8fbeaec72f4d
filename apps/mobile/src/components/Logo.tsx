import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { fixedColors } from '../theme/palette';
import { DIAGONAL_GRADIENT } from '../theme/tokens';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      {...DIAGONAL_GRADIENT}
      colors={fixedColors.logoGradient}
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M57 20 L30 55 H47 L42 80 L70 43 H52 Z"
          fill={fixedColors.logoBolt}
          stroke={fixedColors.logoBolt}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </LinearGradient>
  );
}
