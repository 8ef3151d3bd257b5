import { router } from 'expo-router';

import { reportSaveError } from '@/features/paywall/lib/openPaywall';
import { formatCount } from '@/shared/lib/formatCount';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { playSaveHaptic } from '@/shared/ui/playSaveHaptic';
import { showToast } from '@/shared/ui/toast/toastStore';

import { deleteImportedActivities, importActivities } from './importActivities';
import type { PlannedActivity } from './planImport';

export function useImportActivities() {
  const { store } = useRuntime();

  function undoImport(activityIds: string[]) {
    try {
      store.write((transaction) => deleteImportedActivities(transaction, activityIds));
    } catch (error) {
      reportSaveError(error);
    }
  }

  return async (activities: PlannedActivity[]) => {
    // Lets the button show its busy state before the synchronous transaction.
    await yieldToEventLoop();
    try {
      const activityIds = store.write((transaction) => importActivities(transaction, activities));
      playSaveHaptic();
      showToast({
        message: `Imported ${formatCount(activityIds.length, 'activity', 'activities')}`,
        action: { label: 'Undo', onPress: () => undoImport(activityIds) },
      });
      router.dismissTo('/activities');
    } catch (error) {
      reportSaveError(error);
    }
  };
}
