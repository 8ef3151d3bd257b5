import { StyleSheet } from 'react-native-unistyles';

import { openCredential } from '@/entities/credential/lib/openCredential';
import type { Headline } from '@/entities/progress/lib/headline';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

export function HeadlineCard({ headline }: { headline: Headline }) {
  const { credentialId, detail, subject, title, tone } = headline;
  return (
    <Card
      tone={tone}
      style={styles.card}
      accessibilityLabel={`${title}. ${subject}. ${detail}`}
      onPress={() => openCredential(credentialId)}
    >
      <Text variant="captionStrong" tone={tone}>
        {subject}
      </Text>
      <Text variant="title">{title}</Text>
      <Text variant="callout" tone="secondary">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xxs, padding: theme.spacing.xl - theme.spacing.xs },
}));
