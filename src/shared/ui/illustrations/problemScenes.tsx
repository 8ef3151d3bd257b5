import { Circle, Path } from 'react-native-svg';

import { Glyph, LeafShape, PageShape, SealShape, TextLines, useColors } from './shapes';

export function ErrorScene() {
  const colors = useColors();
  return (
    <>
      <PageShape transform="translate(64 44) rotate(-7)">
        <TextLines d="M18 30h22M18 52l11-5 12 9 12-9 12 5M18 74h34M18 92h20" />
      </PageShape>
      <LeafShape x={176} y={58} angle={70} scale={1.1} />
      <SealShape x={160} y={128}>
        <Glyph d="M0-13V2M0 13v.1" color={colors.warningRing} />
      </SealShape>
    </>
  );
}

export function CameraDeniedScene() {
  const colors = useColors();
  return (
    <>
      <LeafShape x={150} y={62} scale={1.2} />
      <Path d="M60 60h22l10-15h36l10 15h22a12 12 0 0 1 12 12v56a12 12 0 0 1-12 12H60a12 12 0 0 1-12-12V72a12 12 0 0 1 12-12Z" />
      <Circle
        cx={110}
        cy={99}
        r={21}
        fill={colors.accentContainer}
        stroke={colors.accent}
        strokeWidth={7}
      />
      <SealShape x={172} y={134}>
        <Path
          d="M-7-3v-5a7 7 0 0 1 14 0v5"
          fill="none"
          stroke={colors.warningRing}
          strokeWidth={4}
        />
        <Path
          d="M-10-1h20v13h-20Z"
          fill={colors.warningRing}
          stroke={colors.warningRing}
          strokeWidth={5}
        />
      </SealShape>
    </>
  );
}

export function OfflineScene() {
  const colors = useColors();
  return (
    <>
      <LeafShape x={140} y={60} scale={1.4} />
      <Path d="M72 130a27 27 0 0 1-2-54 40 40 0 0 1 77-5 30 30 0 0 1 11 59Z" />
      <TextLines d="M88 82c2-10 8-17 18-19" />
      <SealShape x={162} y={130}>
        <Glyph d="M-10-10l20 20M10-10l-20 20" color={colors.warningRing} />
      </SealShape>
    </>
  );
}

export function NotFoundScene() {
  const colors = useColors();
  return (
    <>
      <Path
        d="M58 52h100a10 10 0 0 1 10 10v66a10 10 0 0 1-10 10H58a10 10 0 0 1-10-10V62a10 10 0 0 1 10-10Z"
        strokeDasharray={[7, 9]}
        transform="rotate(-6 108 95)"
      />
      <LeafShape x={88} y={110} scale={1.9} angle={8} />
      <SealShape x={166} y={128}>
        <Glyph d="M-8-7a8 8 0 1 1 12 7c-3 2-4 3-4 5M0 15v.1" color={colors.accent} />
      </SealShape>
    </>
  );
}
