import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { TabScreen } from '@/shared/ui/screens/TabScreen';
import { SectionHeader } from '@/shared/ui/Section';
import { StateView } from '@/shared/ui/StateView';

import { describeNextReminder } from '../lib/reminderOverview';
import { useNotificationPermission, useReminders } from '../lib/useReminders';
import { CredentialReminderCard } from './CredentialReminderCard';
import { NextReminderCard } from './NextReminderCard';
import { PermissionBanner } from './PermissionBanner';

/** With more credentials, only the first card starts expanded. */
const MAX_INITIALLY_EXPANDED_COUNT = 2;
const COLLAPSED_CARD_HEIGHT = 76;
const BLOCKED_REMINDER = { isUpcoming: false, text: 'Waiting for you to allow notifications' };

export function RemindersScreen() {
  const { schedule, sources, tier } = useReminders();
  const permission = useNotificationPermission();
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const isBlocked = permission === 'denied' || permission === 'undetermined';

  if (sources.length === 0) {
    return (
      <TabScreen title="Reminders">
        {permission === 'denied' && <PermissionBanner permission={permission} />}
        <StateView
          illustration="reminders"
          title="No reminders yet"
          message="Add a license and we’ll remind you when you fall behind or a deadline is near."
          primaryAction={{
            label: 'Add a license',
            onPress: () => router.push('/credentials/templates'),
          }}
        />
      </TabScreen>
    );
  }

  const cards = sources.map((source, index) => {
    const { id } = source.totals.credential;
    const isExpanded =
      isExpandedById[id] ?? (index === 0 || sources.length <= MAX_INITIALLY_EXPANDED_COUNT);
    const nextReminder = isBlocked ? BLOCKED_REMINDER : describeNextReminder(source, schedule);
    return { id, isExpanded, nextReminder, source };
  });

  return (
    <TabScreen title="Reminders" isScrollable={false}>
      <ScreenList
        data={cards}
        extraData={tier}
        keyExtractor={({ id }) => id}
        estimatedItemSize={COLLAPSED_CARD_HEIGHT}
        ListHeaderComponent={
          <View style={styles.header}>
            {isBlocked ? (
              <PermissionBanner permission={permission} />
            ) : (
              <NextReminderCard reminder={schedule.plan[0]} today={schedule.today} />
            )}
            <SectionHeader title="Licenses" />
          </View>
        }
        renderItem={({ item: { id, isExpanded, nextReminder, source } }) => (
          <View style={styles.card}>
            <CredentialReminderCard
              source={source}
              nextReminder={nextReminder}
              tier={tier}
              isExpanded={isExpanded}
              onToggle={() => setIsExpandedById((previous) => ({ ...previous, [id]: !isExpanded }))}
            />
          </View>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm },
  card: { paddingBottom: theme.spacing.sm },
}));
