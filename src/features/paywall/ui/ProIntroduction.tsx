import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/shared/ui/Icon';
import { Logo } from '@/shared/ui/Logo';
import { Text } from '@/shared/ui/Text';

const MAX_MESSAGE_WIDTH = 280;
const BENEFITS = [
  'Unlimited licenses and CE records',
  'Audit-ready PDF transcript and CSV',
  'Reminders on your own schedule',
];

export function ProIntroduction({ message }: { message: string }) {
  return (
    <View style={styles.container}>
      <Logo size={80} />
      <Text role="heading" variant="title" align="center">
        Perennial Pro
      </Text>
      <Text tone="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" size={20} tone="accent" />
            <Text style={styles.benefitText}>{benefit}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center', gap: theme.spacing.xs },
  message: { maxWidth: MAX_MESSAGE_WIDTH },
  benefits: { maxWidth: '100%', gap: theme.spacing.md, paddingVertical: theme.spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  benefitText: { flexShrink: 1 },
}));
