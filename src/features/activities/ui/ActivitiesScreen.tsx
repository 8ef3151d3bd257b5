import { router } from 'expo-router';

import { FloatingButton } from '@/shared/ui/FloatingButton';
import { IconButton } from '@/shared/ui/IconButton';
import { TabScreen } from '@/shared/ui/screens/TabScreen';
import { StateView } from '@/shared/ui/StateView';
import { TextButton } from '@/shared/ui/TextButton';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { NO_CREDENTIAL } from '../lib/searchActivities';
import { useActivityFilters } from '../lib/useActivityFilters';
import { useListItems } from '../lib/useListItems';
import { ActivityList } from './list/ActivityList';
import { FilterBar } from './list/FilterBar';

const openCapture = () => router.navigate('/capture');

function openExport(credentialId: string | undefined): void {
  const hasCredential = credentialId !== undefined && credentialId !== NO_CREDENTIAL;
  router.navigate({ pathname: '/export', params: hasCredential ? { credentialId } : {} });
}

export function ActivitiesScreen() {
  const isLargeText = useIsLargeText();
  const filters = useActivityFilters();
  const { category, dates, query } = filters;
  const credentialId = filters.credential?.value;
  const { items, loadOlderItems } = useListItems(filters);
  const isEmpty = items.length === 0;

  if (isEmpty && !filters.isActive) {
    return (
      <TabScreen title="Activities">
        <StateView
          illustration="noActivities"
          title="No CE yet"
          message="Photograph a certificate or choose a PDF, and we fill in the details."
          primaryAction={{ label: 'Capture a certificate', icon: 'scan', onPress: openCapture }}
          secondaryAction={{
            label: 'Import a spreadsheet',
            onPress: () => router.navigate('/csv-import'),
          }}
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Activities"
      trailing={
        isLargeText ? (
          <IconButton
            icon="share"
            accessibilityLabel="Export"
            onPress={() => openExport(credentialId)}
          />
        ) : (
          <TextButton label="Export" onPress={() => openExport(credentialId)} />
        )
      }
      toolbar={<FilterBar filters={filters} />}
      floatingButton={<FloatingButton icon="scan" label="Add CE" onPress={openCapture} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <StateView
          isCompact
          illustration="noResults"
          title="No matching CE"
          message="Try another word, or remove a filter."
          secondaryAction={{ label: 'Show all CE', onPress: filters.clearFilters }}
        />
      ) : (
        // A new key returns the list to its top when the filter changes.
        <ActivityList
          key={JSON.stringify([query, credentialId, category, dates])}
          items={items}
          onEndReached={loadOlderItems}
        />
      )}
    </TabScreen>
  );
}
