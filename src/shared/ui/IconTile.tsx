import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, TONE_ROLES } from '../theme/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ icon, size = 36, tone = 'accent' }: IconTileProps) {
  return (
    <View style={styles.tile(size, tone)}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: number, tone: Tone) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[TONE_ROLES[tone].container],
  }),
}));
