import { StyleSheet } from 'react-native-unistyles';

import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatNearDate } from '@/shared/lib/formatDate';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import type { Reminder } from '../lib/credentialReminders';
import { KIND_LABELS } from '../lib/reminderOverview';
import { REMINDER_HOUR } from '../lib/reminderPlan';

interface NextReminderCardProps {
  reminder: Reminder | undefined;
  today: CalendarDate;
}

export function NextReminderCard({ reminder, today }: NextReminderCardProps) {
  const tone = reminder ? 'accent' : 'neutral';
  return (
    <Card tone={tone} style={styles.card}>
      <Text variant="captionStrong" tone={tone}>
        Next reminder
      </Text>
      <Text variant="headline">
        {reminder
          ? `${formatNearDate(reminder.date, today)} at ${REMINDER_HOUR} AM`
          : 'None scheduled'}
      </Text>
      <Text variant="callout" tone="secondary">
        {reminder
          ? `${KIND_LABELS[reminder.kind]} reminder for ${reminder.totals.credential.name}`
          : 'Each license below shows why.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xs },
}));
