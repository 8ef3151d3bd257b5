import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { getDashLength, type RingGeometry, toDegrees } from './ringGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// The delay lets the form that changed the value close before the arc moves.
const ANIMATION_DELAY_MS = 250;
const ANIMATION_CONFIG = { duration: 600, easing: Easing.out(Easing.cubic) };

interface RingArcProps {
  geometry: RingGeometry;
  fraction: number;
  color: string;
}

/** Reanimated skips the delay and the timing when the system's Reduce Motion setting is on. */
export function RingArc({ color, fraction, geometry }: RingArcProps) {
  const { center, circumference, radius, strokeWidth } = geometry;
  const targetDashLength = getDashLength(geometry, fraction);
  const dashLength = useSharedValue(targetDashLength);

  useEffect(() => {
    dashLength.set(withDelay(ANIMATION_DELAY_MS, withTiming(targetDashLength, ANIMATION_CONFIG)));
  }, [dashLength, targetDashLength]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference - dashLength.get(),
    strokeOpacity: dashLength.get() > 0 ? 1 : 0,
  }));

  // The path starts half a stroke past 12 o'clock so that its round cap starts at 12 o'clock.
  const startAngle = toDegrees(geometry, strokeWidth / 2) - 90;
  return (
    <G transform={`rotate(${startAngle} ${center} ${center})`}>
      <AnimatedCircle
        cx={center}
        cy={center}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference * 2]}
        animatedProps={animatedProps}
      />
    </G>
  );
}
