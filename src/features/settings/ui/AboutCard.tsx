import Constants from 'expo-constants';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/shared/ui/Card';
import { Logo } from '@/shared/ui/Logo';
import { Text } from '@/shared/ui/Text';

export function AboutCard() {
  const version = Constants.expoConfig?.version;

  return (
    <Card style={styles.card}>
      <Logo size={44} />
      <Text variant="section">Perennial</Text>
      {version !== undefined && (
        <Text variant="caption" tone="secondary">{`Version ${version}`}</Text>
      )}
      <Text variant="caption" tone="secondary" align="center">
        Perennial isn’t affiliated with any licensing board. Always confirm your requirements with
        yours.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { alignItems: 'center', gap: theme.spacing.xs, paddingVertical: theme.spacing.xl },
}));
