import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/tokens';

/** Eases toward `target`. Reanimated jumps straight to it when reduced motion is on. */
export function useAnimatedNumber(
  target: number,
  initialValue: number = target,
): SharedValue<number> {
  const animatedNumber = useSharedValue(initialValue);
  useEffect(() => {
    animatedNumber.set(withTiming(target, { duration: MOTION_DURATION_MS }));
  }, [animatedNumber, target]);
  return animatedNumber;
}
