import { router } from 'expo-router';

import { SubscriptionSection } from '@/features/paywall/ui/SubscriptionSection';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { TabScreen } from '@/shared/ui/screens/TabScreen';
import { Section } from '@/shared/ui/Section';

import { AboutCard } from './AboutCard';
import { AppearanceSection } from './AppearanceSection';
import { SyncAndBackupSection } from './SyncAndBackupSection';

export function SettingsScreen() {
  return (
    <TabScreen title="Settings">
      <SyncAndBackupSection />
      <SubscriptionSection />
      <AppearanceSection />
      <Section title="Your data">
        <ActionList>
          <ListRow
            icon="share"
            title="Export"
            subtitle="PDF transcript or CSV"
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            icon="table"
            title="Import a spreadsheet"
            onPress={() => router.navigate('/csv-import')}
          />
          <ListRow
            icon="lock"
            title="Privacy"
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            icon="trash"
            title="Delete all data"
            isDestructive
            onPress={() => router.navigate('/settings/delete')}
          />
        </ActionList>
      </Section>
      <AboutCard />
    </TabScreen>
  );
}
