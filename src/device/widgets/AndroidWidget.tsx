// react-native-android-widget calls components as plain functions, where React Compiler's cache hook throws.
'use no memo';

import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetRing } from '@/shared/services/widgetPublisher';

import { createRingSvg } from './ringSvg';
import type { WidgetPalette, WidgetProps } from './widgetProps';

// In dp.
const PADDING = 14;
const MIN_WIDE_LAYOUT_WIDTH = 250;
const MIN_HEIGHT_FOR_LARGE_RING = 150;
const RING_ROW_HEIGHT = 44;

interface LayoutProps {
  content: WidgetContent;
  palette: WidgetPalette;
  urlPrefix: string;
  size: Pick<WidgetInfo, 'height' | 'width'>;
}

interface RingProps {
  ring: WidgetRing;
  palette: WidgetPalette;
}

const getLinkProps = (uri: string, accessibilityLabel: string) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});

function Label({
  text,
  maxLines = 1,
  ...style
}: TextWidgetStyle & { text: string; maxLines?: number }) {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

function Ring({ diameter, palette, ring }: RingProps & { diameter: number }) {
  const square = { width: diameter, height: diameter };
  const svg = createRingSvg(diameter, ring.earnedFraction, palette.tones[ring.tone].graphic);
  return (
    <OverlapWidget style={square}>
      <SvgWidget svg={svg} style={square} />
      <FlexWidget style={{ ...square, alignItems: 'center', justifyContent: 'center' }}>
        <TextWidget
          text={ring.valueLabel}
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.22, fontWeight: 'bold', color: palette.text }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}

function RingRow({ palette, ring, urlPrefix }: RingProps & { urlPrefix: string }) {
  const { name, route, statusLabel, tone, valueLabel } = ring;
  return (
    <FlexWidget
      {...getLinkProps(urlPrefix + route, `${name}, ${valueLabel}, ${statusLabel}`)}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
    >
      <Ring ring={ring} palette={palette} diameter={RING_ROW_HEIGHT} />
      <FlexWidget style={{ flex: 1, width: 0, marginLeft: 6 }}>
        <Label text={name} fontSize={13} fontWeight="600" color={palette.text} />
        <Label text={statusLabel} fontSize={11} color={palette.tones[tone].content} />
      </FlexWidget>
    </FlexWidget>
  );
}

function CompactLayout({ content, palette, size }: LayoutProps) {
  const [ring] = content.rings;
  const diameter = size.height < MIN_HEIGHT_FOR_LARGE_RING ? 40 : 64;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      {ring && <Ring ring={ring} palette={palette} diameter={diameter} />}
      <FlexWidget style={{ flex: 1 }} />
      <Label
        text={ring?.name ?? content.subject}
        fontSize={12}
        fontWeight="600"
        color={palette.tones[content.tone].content}
      />
      <Label
        text={content.title}
        maxLines={2}
        fontSize={17}
        fontWeight="bold"
        color={palette.text}
      />
    </FlexWidget>
  );
}

function WideLayout({ content, palette, size, urlPrefix }: LayoutProps) {
  const rowCount = Math.max(1, Math.floor((size.height - 2 * PADDING) / RING_ROW_HEIGHT));
  const rings = content.rings.slice(0, rowCount);
  const subjectColor = palette.tones[content.tone].content;
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Label
          text={content.subject}
          maxLines={2}
          fontSize={12}
          fontWeight="600"
          color={subjectColor}
        />
        <Label
          text={content.title}
          maxLines={2}
          fontSize={19}
          fontWeight="bold"
          color={palette.text}
        />
        <Label
          text={content.detail}
          maxLines={rowCount}
          fontSize={12}
          color={palette.textSecondary}
        />
      </FlexWidget>
      {rings.length > 0 && (
        <FlexWidget style={{ flex: 1, width: 0, marginLeft: 10 }}>
          {rings.map((ring) => (
            <RingRow key={ring.route} ring={ring} palette={palette} urlPrefix={urlPrefix} />
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function AndroidWidget(props: LayoutProps) {
  const { content, palette, size, urlPrefix } = props;
  const isWide = size.width >= MIN_WIDE_LAYOUT_WIDTH;
  const hasRingRows = isWide && content.rings.length > 0;
  return (
    <FlexWidget
      {...getLinkProps(urlPrefix + content.route, `${content.subject}. ${content.title}`)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: hasRingRows ? palette.card : palette.tones[content.tone].container,
      }}
    >
      {isWide ? <WideLayout {...props} /> : <CompactLayout {...props} />}
    </FlexWidget>
  );
}

export function renderAndroidWidget(
  { palettes, ...props }: WidgetProps,
  size: LayoutProps['size'],
) {
  return {
    light: <AndroidWidget {...props} size={size} palette={palettes.light} />,
    dark: <AndroidWidget {...props} size={size} palette={palettes.dark} />,
  };
}
