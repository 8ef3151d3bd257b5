import { matchCredential } from '@/entities/activity/lib/matching';
import type { Credential } from '@/entities/credential/model';
import type { Staged } from '@/entities/staged/model';

import { canUndoFiling } from './reviewActions';
import type { FiledItem, ReviewItem, ReviewQueue } from './reviewQueue';

type RowContent =
  | { type: 'filed'; item: FiledItem }
  | { type: 'review'; item: ReviewItem }
  | { type: 'skipped'; item: { staged: Staged } };

/** One item of the queue screen's virtualized list. */
export type QueueEntry = { key: string } & (
  | { type: 'filedHeader'; undoableIds: string[]; unlinkedCount: number }
  | { type: 'header'; title: string }
  | { type: 'heldHeader'; heldCount: number }
  | { type: 'offer'; credential: Credential; activityIds: string[] }
  | (RowContent & { isFirst: boolean; isLast: boolean })
);

function createSection(
  header: QueueEntry,
  rows: RowContent[],
  offers: QueueEntry[] = [],
): QueueEntry[] {
  const entries = rows.map((row, index) => ({
    ...row,
    // A row that changes section must remount, or it would keep its swiped position.
    key: `${header.key}/${row.item.staged.id}`,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return entries.length === 0 ? [] : [header, ...offers, ...entries];
}

const createHeader = (title: string): QueueEntry => ({ type: 'header', key: title, title });
const createReviewRows = (items: ReviewItem[]) =>
  items.map((item): RowContent => ({ type: 'review', item }));

function createOffers(filedItems: FiledItem[], credentials: Credential[]): QueueEntry[] {
  return credentials.flatMap((credential) => {
    const activityIds = filedItems
      .filter(({ activity }) => !activity.links.some((link) => link.credentialId === credential.id))
      .filter(({ activity }) => matchCredential(activity, credential) !== 'none')
      .map(({ activity }) => activity.id);
    return activityIds.length === 0
      ? []
      : [{ type: 'offer', key: `offer/${credential.id}`, credential, activityIds }];
  });
}

function createFiledSection(filedItems: FiledItem[], credentials: Credential[]): QueueEntry[] {
  return createSection(
    {
      type: 'filedHeader',
      key: 'filed',
      undoableIds: filedItems
        .filter(({ activity, staged }) => canUndoFiling(staged, activity))
        .map(({ staged }) => staged.id),
      unlinkedCount: filedItems.filter(({ activity }) => activity.links.length === 0).length,
    },
    filedItems.map((item) => ({ type: 'filed', item })),
    createOffers(filedItems, credentials),
  );
}

export function getQueueEntries(queue: ReviewQueue, credentials: Credential[]): QueueEntry[] {
  const { doubtfulItems, failedItems, filedItems, heldItems, skippedItems } = queue;
  return [
    ...createSection(createHeader('Needs a look'), createReviewRows(doubtfulItems)),
    ...createSection(createHeader('Couldn’t be read'), createReviewRows(failedItems)),
    ...createSection(
      { type: 'heldHeader', key: 'held', heldCount: heldItems.length },
      createReviewRows(heldItems),
    ),
    ...createFiledSection(filedItems, credentials),
    ...createSection(
      createHeader('Skipped'),
      skippedItems.map((staged) => ({ type: 'skipped', item: { staged } })),
    ),
  ];
}
