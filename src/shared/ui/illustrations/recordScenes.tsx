import { Circle, Path, Rect } from 'react-native-svg';

import { LogoPaths } from '../Logo';
import {
  CertificateShape,
  Glyph,
  LeafShape,
  PageShape,
  SealShape,
  TextLines,
  useColors,
} from './shapes';

export function WelcomeScene() {
  return (
    <>
      <CertificateShape transform="translate(42 54) rotate(-7)" />
      <SealShape x={164} y={126}>
        <LogoPaths transform="scale(0.86) translate(-23 -25)" />
      </SealShape>
    </>
  );
}

export function NoActivitiesScene() {
  const colors = useColors();
  return (
    <>
      <LeafShape x={160} y={46} scale={1.4} />
      <Rect x={56} y={46} width={120} height={86} rx={10} transform="rotate(5 116 89)" />
      <CertificateShape transform="translate(42 62) rotate(-5)" />
      <SealShape x={166} y={130}>
        <Glyph d="M-12 0h24M0-12v24" color={colors.accent} />
      </SealShape>
    </>
  );
}

export function NothingToReviewScene() {
  const colors = useColors();
  return (
    <>
      <Path d="M54 112l16-40h92l16 40Z" fill={colors.inset} />
      <Path d="M116 126V58" fill="none" stroke={colors.accent} strokeWidth={4} />
      <LeafShape x={116} y={60} scale={1.9} />
      <LeafShape x={116} y={66} scale={1.4} angle={-90} />
      <Path d="M54 112h34l8 14h40l8-14h34v30a10 10 0 0 1-10 10H64a10 10 0 0 1-10-10Z" />
      <SealShape x={178} y={136}>
        <Glyph d="M-12 1l8 8 16-17" color={colors.success} />
      </SealShape>
    </>
  );
}

export function NoResultsScene() {
  const colors = useColors();
  return (
    <>
      <PageShape transform="translate(54 44) rotate(-6)">
        <TextLines d="M18 30h22M18 50h44M18 70h30M18 90h20" />
      </PageShape>
      <Path d="M168 132l22 22" stroke={colors.accent} strokeWidth={11} />
      <SealShape x={146} y={110}>
        <LeafShape x={-10} y={10} scale={1.25} />
      </SealShape>
    </>
  );
}

export function ReadingScene() {
  const colors = useColors();
  return (
    <>
      <CertificateShape transform="translate(56 51)" />
      <Glyph
        d="M40 58V48a12 12 0 0 1 12-12h10M170 36h10a12 12 0 0 1 12 12v10M192 130v10a12 12 0 0 1-12 12h-10M62 152H52a12 12 0 0 1-12-12v-10"
        color={colors.accent}
      />
      <Path d="M34 103h160" stroke={colors.leaf} strokeWidth={4} />
      <LeafShape x={193} y={104} />
    </>
  );
}

export function ExportScene() {
  const colors = useColors();
  return (
    <>
      <Rect x={82} y={36} width={84} height={110} rx={10} transform="rotate(8 124 91)" />
      <PageShape transform="translate(58 44) rotate(-5)">
        <LogoPaths transform="translate(14 12) scale(0.6)" />
        <TextLines d="M18 58h28M60 58h6M18 74h22M60 74h6M18 90h28M60 90h6" />
      </PageShape>
      <SealShape x={168} y={130}>
        <Glyph d="M0 13v-25M-11-2L0-13 11-2" color={colors.accent} />
      </SealShape>
    </>
  );
}

export function RemindersScene() {
  const colors = useColors();
  return (
    <>
      <LeafShape x={116} y={48} scale={1.4} />
      <Circle cx={116} cy={138} r={15} fill={colors.accent} />
      <Path d="M116 46c-24 0-38 18-38 42v18l-12 20a6 6 0 0 0 5 9h90a6 6 0 0 0 5-9l-12-20V88c0-24-14-42-38-42Z" />
      <TextLines d="M95 92c0-12 4-21 13-26" />
      <Glyph d="M54 88c0-12 3-22 10-31M178 88c0-12-3-22-10-31" color={colors.accent} />
    </>
  );
}

export function PrivacyScene() {
  return (
    <>
      <CertificateShape transform="translate(36 58) rotate(-8)" />
      <Path d="M146 46c14 10 28 14 44 15v38c0 28-18 46-44 57-26-11-44-29-44-57V61c16-1 30-5 44-15Z" />
      <LogoPaths transform="translate(121 72) scale(1.08)" />
    </>
  );
}
