import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

interface OperationCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  description: string;
  children?: ReactNode;
}

export function OperationCard({
  children,
  description,
  icon,
  subtitle,
  title,
}: OperationCardProps) {
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconTile icon={icon} size={44} />}
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </View>
      </View>
      <Text variant="callout">{description}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  titles: { flex: 1 },
}));
