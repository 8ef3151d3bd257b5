import { StyleSheet } from 'react-native-unistyles';

import type { Template } from '@/entities/template/model';
import { useServices } from '@/shared/services/ServicesContext';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import { openWebPage } from '../lib/openWebPage';

export function TemplateNotes({ template }: { template: Template }) {
  const { linkOpener } = useServices();
  const { otherRules, requiredHours, sourceNote, sourceUrl, unit } = template;

  return (
    <Section
      title="Other rules"
      footnote="Perennial doesn’t track these, so check them with your board."
    >
      <Card style={styles.card}>
        <Text variant="callout">{otherRules}</Text>
        <Text variant="caption" tone="secondary">
          {requiredHours > 0 ? `“Hours” here are ${unit}. ${sourceNote}` : sourceNote}
        </Text>
        {sourceUrl !== null && (
          <Button
            label="View source"
            icon="externalLink"
            variant="tonal"
            size="small"
            onPress={() => openWebPage(linkOpener, sourceUrl)}
            style={styles.button}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  button: { alignSelf: 'flex-start' },
}));
