import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { CONTENT_TONE_ROLES, type ContentTone } from '../theme/tones';
import { Glyph } from './Glyph';
import type { GlyphProps } from './iconGlyphs';

export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentTone;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  const { theme } = useUnistyles();
  const color = theme.colors[CONTENT_TONE_ROLES[tone]];

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Glyph name={name} size={size} color={color} />
    </View>
  );
}
