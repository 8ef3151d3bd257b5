import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { WidgetRing } from '@/shared/services/widgetPublisher';

import type { WidgetProps } from './widgetProps';

/**
 * Babel compiles this function to a string that the widget extension evaluates. It can use only its
 * own declarations and the @expo/ui exports under their original names, and no backslash escape.
 */
export function IosWidget(props: Partial<WidgetProps>, environment: WidgetEnvironment) {
  'widget';
  const GAUGE_SIZE = 58;
  const FILL_WIDTH = 1000;
  const { content, palettes, urlPrefix } = props;

  // WidgetKit passes empty props for its placeholder.
  if (!content || !palettes) {
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text modifiers={[lineLimit(1), minimumScaleFactor(0.5)]}>Perennial</Text>
      </ZStack>
    );
  }

  const { detail, rings, route, subject, title, tone } = content;
  const [headlineRing] = rings;
  const shortSubject = headlineRing ? headlineRing.name : subject;
  const isAlert = tone === 'danger' || tone === 'warning';
  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const toneColors = palette.tones[tone];

  const renderText = (
    text: string,
    size: number,
    weight: 'bold' | 'regular' | 'semibold',
    color: string,
    lineCount = 1,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  // The extension does not render a Gauge's own labels, so `label` is stacked on top of it.
  const renderGauge = (ring: WidgetRing, size: number, color: string, label: ReactNode) => (
    <ZStack
      modifiers={[
        frame({ width: size, height: size }),
        accessibilityElement('ignore'),
        accessibilityLabel(`${ring.name}, ${ring.valueLabel}, ${ring.statusLabel}`),
      ]}
    >
      <Gauge
        value={ring.earnedFraction}
        modifiers={[gaugeStyle('circularCapacity'), tint(color), scaleEffect(size / GAUGE_SIZE)]}
      />
      {label}
    </ZStack>
  );

  const renderRing = (ring: WidgetRing, size: number) =>
    renderGauge(
      ring,
      size,
      palette.tones[ring.tone].graphic,
      renderText(ring.valueLabel, size * 0.23, 'bold', palette.text),
    );

  const renderRoot = (backgroundColor: string, child: ReactNode) => (
    <ZStack
      modifiers={[containerBackground(backgroundColor, 'widget'), widgetURL(urlPrefix + route)]}
    >
      {child}
    </ZStack>
  );

  const renderColumn = (children: ReactNode) => (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[frame({ maxWidth: FILL_WIDTH, alignment: 'leading' })]}
    >
      {children}
    </VStack>
  );

  const renderLabeledRing = (ring: WidgetRing) => (
    <Link key={ring.route} destination={urlPrefix + ring.route}>
      <VStack spacing={1} modifiers={[frame({ maxWidth: FILL_WIDTH })]}>
        {renderRing(ring, 46)}
        {renderText(ring.name, 12, 'semibold', palette.text)}
        {renderText(ring.statusLabel, 11, 'regular', palette.tones[ring.tone].content)}
      </VStack>
    </Link>
  );

  switch (environment.widgetFamily) {
    case 'accessoryInline':
      return renderRoot('clear', <Text>{`${title} · ${shortSubject}`}</Text>);
    case 'accessoryRectangular':
      return renderRoot(
        'clear',
        renderColumn([
          renderText(shortSubject, 13, 'semibold', 'secondary'),
          renderText(title, 16, 'bold', 'primary', 2),
        ]),
      );
    case 'accessoryCircular':
      // The lock screen has no color, so a symbol marks a ring that needs attention.
      return renderRoot(
        'clear',
        headlineRing
          ? renderGauge(
              headlineRing,
              GAUGE_SIZE,
              'primary',
              <VStack spacing={0}>
                {isAlert && <Image systemName="exclamationmark.triangle.fill" size={10} />}
                {renderText(headlineRing.valueLabel, 14, 'bold', 'primary')}
              </VStack>,
            )
          : [
              <AccessoryWidgetBackground key="background" />,
              <Image key="symbol" systemName="leaf.fill" modifiers={[accessibilityLabel(title)]} />,
            ],
      );
    case 'systemSmall':
      return renderRoot(
        toneColors.container,
        renderColumn([
          headlineRing ? (
            renderRing(headlineRing, GAUGE_SIZE)
          ) : (
            <Image systemName="leaf.fill" size={28} color={toneColors.content} />
          ),
          <Spacer key="spacer" minLength={0} />,
          renderText(shortSubject, 12, 'semibold', toneColors.content),
          renderText(title, 17, 'bold', palette.text, 2),
        ]),
      );
    default:
      return rings.length > 1
        ? renderRoot(
            palette.card,
            renderColumn([
              renderText(subject, 12, 'semibold', toneColors.content),
              renderText(title, 19, 'bold', palette.text),
              <Spacer key="spacer" minLength={0} />,
              <HStack key="rings" spacing={6}>
                {rings.map(renderLabeledRing)}
              </HStack>,
            ]),
          )
        : renderRoot(
            toneColors.container,
            <HStack spacing={12}>
              {renderColumn([
                renderText(subject, 12, 'semibold', toneColors.content, 2),
                renderText(title, 20, 'bold', palette.text, 2),
                renderText(detail, 12, 'regular', palette.textSecondary, 3),
              ])}
              {headlineRing && renderRing(headlineRing, 84)}
            </HStack>,
          );
  }
}
