import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { type Tone, TONE_ROLES } from '../../theme/tones';
import { useIsLargeText } from '../useIsLargeText';
import { RingArc } from './RingArc';
import { createRingGeometry, getArcLength, type RingGeometry, toDegrees } from './ringGeometry';

const TRACK_OPACITY = 0.2;
/** The tick marks the end of the arc's round cap, so in a cycle's first days an empty ring would look behind. */
const MIN_PACE_FRACTION = 0.02;

interface ProgressRingProps {
  /** Earned divided by required. `null` means that no hours are required. */
  fraction: null | number;
  /** The fraction expected today, drawn as a tick while the ring is incomplete. */
  paceFraction?: null | number;
  tone?: Tone;
  size?: number;
  /** The ring as one sentence. It replaces `children` for screen readers. */
  accessibilityLabel: string;
  /** Centered in the ring, or under it at large text sizes. */
  children?: ReactNode;
}

export function ProgressRing({
  accessibilityLabel,
  children,
  fraction,
  paceFraction = null,
  size = 72,
  tone = 'accent',
}: ProgressRingProps) {
  const { colors } = useUnistyles().theme;
  const isLargeText = useIsLargeText();
  const geometry = createRingGeometry(size);
  const { center, radius, strokeWidth } = geometry;
  const color = colors[TONE_ROLES[tone].graphic];
  const isIncomplete = fraction !== null && fraction < 1;

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.container}>
      <Svg width={size} height={size}>
        <RingTrack geometry={geometry} color={color} isThin={fraction === null} />
        {fraction === 0 && (
          <Circle cx={center} cy={center - radius} r={strokeWidth / 4} fill={color} />
        )}
        {fraction !== null && <RingArc geometry={geometry} fraction={fraction} color={color} />}
        {isIncomplete && paceFraction !== null && paceFraction >= MIN_PACE_FRACTION && (
          <PaceTick geometry={geometry} fraction={paceFraction} color={colors.text} />
        )}
      </Svg>
      {children && <View style={isLargeText ? styles.below : styles.centered}>{children}</View>}
    </View>
  );
}

interface RingPartProps {
  geometry: RingGeometry;
  color: string;
}

/** A thin track is a full ring that cannot be mistaken for earned hours. */
function RingTrack({ color, geometry, isThin }: RingPartProps & { isThin: boolean }) {
  const { center, radius, strokeWidth } = geometry;
  return (
    <Circle
      cx={center}
      cy={center}
      r={radius}
      fill="none"
      stroke={color}
      strokeOpacity={isThin ? 1 : TRACK_OPACITY}
      strokeWidth={isThin ? strokeWidth * 0.4 : strokeWidth}
    />
  );
}

function PaceTick({ color, fraction, geometry }: RingPartProps & { fraction: number }) {
  const { center, radius, strokeWidth, tickOverhang } = geometry;
  const halfLength = strokeWidth / 2 + tickOverhang;
  const angle = toDegrees(geometry, getArcLength(geometry, fraction));
  return (
    <Line
      x1={center}
      x2={center}
      y1={center - radius - halfLength}
      y2={center - radius + halfLength}
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      transform={`rotate(${angle} ${center} ${center})`}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center' },
  centered: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  below: { alignItems: 'center', paddingTop: theme.spacing.xs },
}));
