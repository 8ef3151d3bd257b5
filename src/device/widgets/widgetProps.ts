import {
  EMPTY_WIDGET_CONTENT,
  type WidgetContent,
  type WidgetTimelineEntry,
} from '@/shared/services/widgetPublisher';
import { type AccentName, DEFAULT_ACCENT } from '@/shared/theme/accents';
import { type ColorRole, type ColorScheme, getThemeColors } from '@/shared/theme/colors';
import { type Tone, TONE_ROLES } from '@/shared/theme/tones';

/** Must equal the widget name in app.config.ts. */
export const WIDGET_NAME = 'PerennialWidget';

const URL_PREFIX = 'perennial://';

type HexColor = `#${string}`;

export interface WidgetPalette {
  card: HexColor;
  text: HexColor;
  textSecondary: HexColor;
  tones: Record<Tone, Record<'container' | 'content' | 'graphic', HexColor>>;
}

/** Everything that a layout reads: the iOS layout cannot import the theme. */
export interface WidgetProps {
  content: WidgetContent;
  palettes: Record<ColorScheme, WidgetPalette>;
  /** Followed by a route, it forms a deep link. */
  urlPrefix: string;
}

function getPalette(colorScheme: ColorScheme, accent: AccentName): WidgetPalette {
  const colors = getThemeColors(colorScheme, accent);
  const getColor = (role: ColorRole) => colors[role] as HexColor;
  const getToneColors = (tone: Tone) => ({
    container: getColor(TONE_ROLES[tone].container),
    content: getColor(TONE_ROLES[tone].content),
    graphic: getColor(TONE_ROLES[tone].graphic),
  });
  return {
    card: getColor('card'),
    text: getColor('text'),
    textSecondary: getColor('textSecondary'),
    tones: {
      accent: getToneColors('accent'),
      danger: getToneColors('danger'),
      neutral: getToneColors('neutral'),
      success: getToneColors('success'),
      warning: getToneColors('warning'),
    },
  };
}

/** Returns the props of the empty state when `entry` is undefined. */
export function getWidgetProps(entry?: WidgetTimelineEntry): WidgetProps {
  const accent = entry?.accent ?? DEFAULT_ACCENT;
  return {
    content: entry?.content ?? EMPTY_WIDGET_CONTENT,
    palettes: { light: getPalette('light', accent), dark: getPalette('dark', accent) },
    urlPrefix: URL_PREFIX,
  };
}
