// react-native-android-widget calls components as plain functions, where React Compiler's cache hook throws.
'use no memo';

import type { ReactNode } from 'react';
import {
  type ColorProp,
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetRing } from '@/shared/services/widgetPublisher';

import { createRingSvg } from './ringSvg';
import type { WidgetPalette } from './widgetProps';

export interface LayoutProps {
  content: WidgetContent;
  palette: WidgetPalette;
  urlPrefix: string;
  isTall: boolean;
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

export function Label({
  text,
  maxLines = 1,
  ...style
}: TextWidgetStyle & { text: string; maxLines?: number }) {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

export function Ring({ diameter, palette, ring }: RingProps & { diameter: number }) {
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

export function LabeledRing({ palette, ring, urlPrefix }: RingProps & { urlPrefix: string }) {
  const { name, route, statusLabel, tone, valueLabel } = ring;
  return (
    <FlexWidget
      {...getLinkProps(urlPrefix + route, `${name}, ${valueLabel}, ${statusLabel}`)}
      style={{ flex: 1, width: 0, alignItems: 'center', paddingHorizontal: 2 }}
    >
      <Ring ring={ring} palette={palette} diameter={54} />
      <Label text={name} fontSize={12} fontWeight="600" color={palette.text} />
      <Label text={statusLabel} fontSize={11} color={palette.tones[tone].content} />
    </FlexWidget>
  );
}

export function Heading({
  content,
  palette,
  titleSize,
  titleLineCount,
}: Pick<LayoutProps, 'content' | 'palette'> & { titleSize: number; titleLineCount: number }) {
  const subjectColor = palette.tones[content.tone].content;
  return (
    <FlexWidget>
      <Label text={content.subject} fontSize={12} fontWeight="600" color={subjectColor} />
      <Label
        text={content.title}
        maxLines={titleLineCount}
        fontSize={titleSize}
        fontWeight="bold"
        color={palette.text}
      />
    </FlexWidget>
  );
}

export function Surface({
  backgroundColor,
  children,
  content,
  urlPrefix,
}: LayoutProps & { backgroundColor: ColorProp; children: ReactNode }) {
  return (
    <FlexWidget
      {...getLinkProps(urlPrefix + content.route, `${content.subject}. ${content.title}`)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14,
        borderRadius: 20,
        backgroundColor,
      }}
    >
      {children}
    </FlexWidget>
  );
}
