import Ionicons from '@expo/vector-icons/Ionicons';
import { SymbolView } from 'expo-symbols';
import { Platform, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { CONTENT_TONE_ROLES, type ContentTone } from '../theme/tones';
import { ICON_GLYPHS } from './iconGlyphs';

export type IconName = keyof typeof ICON_GLYPHS;

// An SF Symbol fills its frame, whereas an Ionicon includes padding.
const SF_SYMBOL_SCALE = 0.86;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentTone;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  const { theme } = useUnistyles();
  const color = theme.colors[CONTENT_TONE_ROLES[tone]];
  const { ionicon, sfSymbol } = ICON_GLYPHS[name];

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      {Platform.OS === 'ios' ? (
        <SymbolView
          name={sfSymbol}
          size={size * SF_SYMBOL_SCALE}
          tintColor={color}
          weight="medium"
        />
      ) : (
        <Ionicons name={ionicon} size={size} color={color} />
      )}
    </View>
  );
}
