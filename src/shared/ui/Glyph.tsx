// iOS bundles Glyph.ios.tsx instead, and so neither the Ionicons font nor its glyph map.
import Ionicons from '@expo/vector-icons/Ionicons';

import { type GlyphProps, ICON_GLYPHS } from './iconGlyphs';

export function Glyph({ color, name, size }: GlyphProps) {
  return <Ionicons name={ICON_GLYPHS[name].ionicon} size={size} color={color} />;
}
