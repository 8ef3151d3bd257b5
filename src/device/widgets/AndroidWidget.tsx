// react-native-android-widget calls components as plain functions, where React Compiler's cache hook throws.
'use no memo';

import { FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import { Heading, Label, LabeledRing, type LayoutProps, Ring, Surface } from './androidComponents';
import type { WidgetProps } from './widgetProps';

// In dp.
const MIN_WIDE_LAYOUT_WIDTH = 250;
const MIN_TALL_LAYOUT_HEIGHT = 160;

function NarrowLayout(props: LayoutProps) {
  const { content, isTall, palette } = props;
  const [ring] = content.rings;
  return (
    <Surface {...props} backgroundColor={palette.tones[content.tone].container}>
      {ring && <Ring ring={ring} palette={palette} diameter={isTall ? 64 : 40} />}
      <FlexWidget style={{ flex: 1 }} />
      <Heading
        content={{ ...content, subject: ring?.name ?? content.subject }}
        palette={palette}
        titleSize={isTall ? 17 : 14}
        titleLineCount={2}
      />
    </Surface>
  );
}

function SingleRingLayout(props: LayoutProps) {
  const { content, isTall, palette } = props;
  const [ring] = content.rings;
  return (
    <Surface {...props} backgroundColor={palette.tones[content.tone].container}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
        }}
      >
        <FlexWidget style={{ flex: 1, width: 0, marginRight: 10 }}>
          <Heading
            content={content}
            palette={palette}
            titleSize={isTall ? 20 : 16}
            titleLineCount={2}
          />
          <Label
            text={content.detail}
            maxLines={isTall ? 3 : 2}
            fontSize={12}
            color={palette.textSecondary}
          />
        </FlexWidget>
        {ring && <Ring ring={ring} palette={palette} diameter={isTall ? 96 : 72} />}
      </FlexWidget>
    </Surface>
  );
}

function MultipleRingLayout(props: LayoutProps) {
  const { content, palette, urlPrefix } = props;
  return (
    <Surface {...props} backgroundColor={palette.card}>
      <Heading content={content} palette={palette} titleSize={19} titleLineCount={1} />
      <FlexWidget
        style={{ flex: 1, width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
      >
        {content.rings.map((ring) => (
          <LabeledRing key={ring.route} ring={ring} palette={palette} urlPrefix={urlPrefix} />
        ))}
      </FlexWidget>
    </Surface>
  );
}

export function renderAndroidWidget(
  { content, palettes, urlPrefix }: WidgetProps,
  { height, width }: WidgetInfo,
) {
  const isTall = height >= MIN_TALL_LAYOUT_HEIGHT;
  const WideLayout = isTall && content.rings.length > 1 ? MultipleRingLayout : SingleRingLayout;
  const Layout = width >= MIN_WIDE_LAYOUT_WIDTH ? WideLayout : NarrowLayout;
  const props = { content, isTall, urlPrefix };
  return {
    light: <Layout {...props} palette={palettes.light} />,
    dark: <Layout {...props} palette={palettes.dark} />,
  };
}
