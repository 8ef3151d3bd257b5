import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { LEAF_PATH } from '../Logo';

// Shapes inherit their outline and fill from the root group of `Illustration`.

export function useColors() {
  return useUnistyles().theme.colors;
}

export function TextLines({ d }: { d: string }) {
  return (
    <Path d={d} fill="none" stroke={useColors().accent} strokeOpacity={0.45} strokeWidth={6} />
  );
}

/** A 120 × 86 landscape certificate. */
export function CertificateShape({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect width={120} height={86} rx={10} />
      <TextLines d="M20 24h62M20 43h76M20 62h38" />
    </G>
  );
}

/** An 84 × 110 portrait page. */
export function PageShape({ children, transform }: { children?: ReactNode; transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M10 0h48l26 26v74a10 10 0 0 1-10 10H10A10 10 0 0 1 0 100V10A10 10 0 0 1 10 0Z" />
      <Path d="M58 0v18a8 8 0 0 0 8 8h18" fill="none" />
      {children}
    </G>
  );
}

/** A circle whose children are drawn relative to its center. */
export function SealShape({ children, x, y }: { children: ReactNode; x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={29} />
      {children}
    </G>
  );
}

export function Glyph({ color, d }: { color: string; d: string }) {
  return <Path d={d} fill="none" stroke={color} strokeWidth={6} />;
}

interface LeafShapeProps {
  x: number;
  y: number;
  angle?: number;
  scale?: number;
}

/** The logo's leaf, with its base at (`x`, `y`). */
export function LeafShape({ angle = 0, scale = 1, x, y }: LeafShapeProps) {
  return (
    <Path
      d={LEAF_PATH}
      fill={useColors().leaf}
      stroke="none"
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-27.5 -20.5)`}
    />
  );
}
