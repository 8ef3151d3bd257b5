import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getHeadline } from '@/entities/progress/lib/headline';
import { getActiveProgressList, getUniqueHours } from '@/entities/progress/lib/progress';
import { useCredentialTotals } from '@/entities/progress/lib/useCredentialTotals';
import { hasParsingItems } from '@/entities/staged/lib/queries';
import { ImportProgressToast } from '@/features/capture/ui/ImportProgressToast';
import { SyncChip } from '@/features/sync/ui/SyncChip';
import { useDatabaseQuery } from '@/shared/runtime/useDatabaseQuery';
import { useToday } from '@/shared/runtime/useToday';
import { FloatingButton } from '@/shared/ui/FloatingButton';
import { IconButton } from '@/shared/ui/IconButton';
import { ActionListItem } from '@/shared/ui/lists/ActionList';
import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { TabScreen } from '@/shared/ui/screens/TabScreen';
import { SectionHeader } from '@/shared/ui/Section';

import { ArchivedCredentials } from './ArchivedCredentials';
import { CredentialRow } from './CredentialRow';
import { HeadlineCard } from './HeadlineCard';
import { StatCards } from './StatCards';
import { WelcomeState } from './WelcomeState';

const ESTIMATED_ROW_HEIGHT = 98;

export function DashboardScreen() {
  const isImportRunning = useDatabaseQuery(hasParsingItems);
  // An import files certificates while the user taps. Lagging by one render covers its last one too.
  const isDeferred = useDeferredValue(isImportRunning);
  const totalsList = useCredentialTotals({ isDeferred });
  const today = useToday();
  const progressList = getActiveProgressList(totalsList, today);
  // The headline and the total paint first; each ring then waits for its animation anyway.
  const listedProgress = useDeferredValue(progressList);
  const headline = getHeadline(progressList);
  const archivedCredentials = totalsList
    .map(({ credential }) => credential)
    .filter(({ archivedAt }) => archivedAt !== null);

  if (headline === null) {
    return (
      <TabScreen title="Perennial" trailing={<SyncChip />}>
        <ImportProgressToast />
        <WelcomeState hasArchivedCredentials={archivedCredentials.length > 0} />
        <ArchivedCredentials credentials={archivedCredentials} />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Perennial"
      trailing={<SyncChip />}
      isScrollable={false}
      floatingButton={
        <FloatingButton icon="scan" label="Add CE" onPress={() => router.navigate('/capture')} />
      }
    >
      <ScreenList
        data={listedProgress}
        extraData={listedProgress.length}
        keyExtractor={(progress) => progress.credential.id}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={
          <View>
            <View style={styles.summary}>
              <HeadlineCard headline={headline} />
              <ImportProgressToast />
              <StatCards uniqueHours={getUniqueHours(progressList)} />
            </View>
            <SectionHeader
              title="Licenses"
              action={
                <IconButton
                  icon="plus"
                  accessibilityLabel="Add a license"
                  onPress={() => router.navigate('/credentials/templates')}
                />
              }
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <ActionListItem isFirst={index === 0} isLast={index === listedProgress.length - 1}>
            <CredentialRow progress={item} />
          </ActionListItem>
        )}
        ListFooterComponent={<ArchivedCredentials credentials={archivedCredentials} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
}));
