import { router } from 'expo-router';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TextButton } from '@/shared/ui/TextButton';

export function LegalLinks() {
  return (
    <View style={styles.row}>
      <TextButton label="Terms" tone="secondary" onPress={() => router.navigate('/terms')} />
      <TextButton
        label="Privacy"
        tone="secondary"
        onPress={() => router.navigate('/settings/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: theme.spacing.lg },
}));
