import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { PRIVACY_TOPICS } from '../lib/privacyTopics';

export function PrivacyScreen() {
  const isLargeText = useIsLargeText();

  return (
    <StackScreen title="Privacy">
      <StateView
        isCompact
        illustration="privacy"
        title="Your records are yours"
        message="Perennial has no account, no server, no ads and no analytics. We collect nothing about you."
      />
      {PRIVACY_TOPICS.map(({ icon, text, title }) => (
        <Card key={title} style={styles.topic}>
          {!isLargeText && <IconTile icon={icon} />}
          <View style={styles.text}>
            <Text role="heading" variant="bodyStrong">
              {title}
            </Text>
            <Text variant="callout" tone="secondary">
              {text}
            </Text>
          </View>
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  topic: { flexDirection: 'row', gap: theme.spacing.md },
  text: { flex: 1, gap: theme.spacing.xs },
}));
