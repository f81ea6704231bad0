import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { motion } from '@/theme/measures';

const EASING = Easing.bezier(0.4, 0, 0.2, 1);

/** A value that glides to `target`, or jumps there for those who ask for less motion. */
export function useSlide(target: number, from: number = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(value, {
        toValue: target,
        duration: isReduced ? 0 : motion.slide,
        easing: EASING,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [target, value]);
  return value;
}
