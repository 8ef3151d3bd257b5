import { SymbolView } from 'expo-symbols';

import { type GlyphProps, ICON_GLYPHS } from './iconGlyphs';

// An SF Symbol fills its frame, whereas an Ionicon includes padding.
const SF_SYMBOL_SCALE = 0.86;

export function Glyph({ color, name, size }: GlyphProps) {
  return (
    <SymbolView
      name={ICON_GLYPHS[name].sfSymbol}
      size={size * SF_SYMBOL_SCALE}
      tintColor={color}
      weight="medium"
    />
  );
}
