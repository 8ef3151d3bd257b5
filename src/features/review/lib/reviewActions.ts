import { selectActivity } from '@/entities/activity/lib/queries';
import type { Activity, ActivityDraft, ActivityFields } from '@/entities/activity/model';
import { createActivity, deleteActivity, updateActivity } from '@/entities/activity/service';
import { FreeLimitError } from '@/entities/entitlement/service';
import { selectStaged } from '@/entities/staged/lib/queries';
import type { Staged } from '@/entities/staged/model';
import { dismissStaged, restoreStaged, updateStaged } from '@/entities/staged/service';
import { getConfidentFields } from '@/features/capture/lib/autoFile';
import { requestImportWork } from '@/features/capture/lib/importWorker';
import type { Transaction } from '@/shared/database/dataStore';
import type { Runtime } from '@/shared/runtime/createRuntime';

function fileReviewedItem(transaction: Transaction, id: string, draft: ActivityDraft): string {
  const staged = selectStaged(transaction.database, id);
  if (staged === null) {
    throw new Error(`staged row (${id}) does not exist`);
  }
  // An upgrade that arrives while the form is open files the item with the values as read.
  if (staged.activityId !== null) {
    updateActivity(transaction, staged.activityId, draft);
    return staged.activityId;
  }
  const activityId = createActivity(transaction, draft);
  updateStaged(transaction, id, { status: 'filed', activityId, canAutoFile: false });
  return activityId;
}

/** Returns the activity's id; a second call returns the same one. Throws `FreeLimitError`. */
export function saveReviewedItem({ store }: Runtime, id: string, draft: ActivityDraft): string {
  try {
    return store.write((transaction) => fileReviewedItem(transaction, id, draft));
  } catch (error) {
    if (error instanceof FreeLimitError) {
      // Otherwise an upgrade would file the values as read, in place of the user's open draft.
      store.write((transaction) => updateStaged(transaction, id, { canAutoFile: false }));
    }
    throw error;
  }
}

/** Returns the function that undoes the dismissal. */
export function dismissItem({ store }: Runtime, staged: Staged): () => void {
  store.write((transaction) => dismissStaged(transaction, staged));
  return () => store.write((transaction) => restoreStaged(transaction, staged));
}

/** Reads a duplicate's stored file for one more activity, as when a transcript lists several courses. */
export function reuseDuplicate(runtime: Runtime, id: string): void {
  runtime.store.write((transaction) =>
    updateStaged(transaction, id, { status: 'parsing', canAutoFile: false, summaryState: null }),
  );
  requestImportWork(runtime);
}

/** Undo returns an item with the values as read, so it would lose the user's later edits. */
export function canUndoFiling(staged: Staged, activity: Activity): boolean {
  const filedFields = staged.canAutoFile ? getConfidentFields(staged) : null;
  return (
    filedFields !== null &&
    (Object.keys(filedFields) as (keyof ActivityFields)[]).every(
      (name) => JSON.stringify(filedFields[name]) === JSON.stringify(activity[name]),
    )
  );
}

/** Deletes the activities that filed themselves and returns their items to review, for good. */
export function undoFiling({ store }: Runtime, ids: string[]): void {
  store.write((transaction) => {
    for (const id of ids) {
      const staged = selectStaged(transaction.database, id);
      const activity =
        staged?.activityId && selectActivity(transaction.database, staged.activityId);
      if (activity && canUndoFiling(staged, activity)) {
        deleteActivity(transaction, activity.id);
        updateStaged(transaction, id, { status: 'ready', activityId: null, canAutoFile: false });
      }
    }
  });
}
