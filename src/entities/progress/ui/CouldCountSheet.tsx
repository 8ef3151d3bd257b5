import { useState } from 'react';

import { getCategoryName } from '@/entities/category/lib/categoryName';
import { getDistinctCategories } from '@/entities/category/lib/categoryOptions';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Button } from '@/shared/ui/Button';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { CheckboxRow } from '@/shared/ui/lists/CheckboxRow';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { playSaveHaptic } from '@/shared/ui/playSaveHaptic';
import { Sheet } from '@/shared/ui/sheets/Sheet';
import { Text } from '@/shared/ui/Text';
import { writeWithUndo } from '@/shared/ui/toast/writeWithUndo';

import {
  applyLinkPlan,
  type CandidateFilter,
  type CategoryAddition,
  describeCandidates,
  getCategoryAdditions,
  revertLinkPlan,
  selectCandidates,
} from '../lib/couldCount';

/** A sheet is not virtualized, so it renders this many more rows at a time. */
const PAGE_SIZE = 25;

interface CouldCountSheetProps extends CandidateFilter {
  onClose: () => void;
}

export function CouldCountSheet({ activityIds, credential, cycle, onClose }: CouldCountSheetProps) {
  const { store } = useRuntime();
  const candidates = useRecordQuery((database) =>
    selectCandidates(database, { activityIds, credential, cycle }),
  );
  const [excludedIds, setExcludedIds] = useState(new Set<string>());
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const selectedCandidates = candidates.filter(({ id }) => !excludedIds.has(id));
  const categoryAdditions = getCategoryAdditions(credential, selectedCandidates);
  const categoryNames = getDistinctCategories(
    categoryAdditions.flatMap((addition) => addition.categories),
  ).map(getCategoryName);

  const toggleCandidate = (id: string) => {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(id)) {
      nextIds.add(id);
    }
    setExcludedIds(nextIds);
  };

  const linkCandidates = (additions: CategoryAddition[]) => {
    const plan = { credentialId: credential.id, candidates: selectedCandidates, additions };
    onClose();
    const isWritten = writeWithUndo(store, {
      message: `Counted ${describeCandidates(selectedCandidates)}`,
      write: (transaction) => applyLinkPlan(transaction, plan),
      undo: (transaction) => revertLinkPlan(transaction, plan),
    });
    if (isWritten) {
      playSaveHaptic();
    }
  };

  return (
    <Sheet
      isVisible
      title="Could count"
      onClose={onClose}
      footer={
        <>
          <Button
            label={selectedCandidates.length === 1 ? 'Count it' : 'Count them'}
            isDisabled={selectedCandidates.length === 0}
            onPress={() => linkCandidates([])}
          />
          {categoryNames.length > 0 && (
            <Button
              variant="tonal"
              size="small"
              label={`Always count ${categoryNames.length === 1 ? 'this category' : 'these categories'}`}
              onPress={() => linkCandidates(categoryAdditions)}
            />
          )}
        </>
      }
    >
      <Text variant="callout" tone="secondary">
        {`Choose the ones your board accepts for ${credential.name}.`}
      </Text>
      <ActionList>
        {candidates.length > 1 && (
          <CheckboxRow
            isEmphasized
            title="Select all"
            subtitle={describeCandidates(candidates)}
            isChecked={selectedCandidates.length === candidates.length}
            onChange={(isChecked) =>
              setExcludedIds(new Set(isChecked ? [] : candidates.map(({ id }) => id)))
            }
          />
        )}
        {candidates.slice(0, visibleCount).map(({ category, completedOn, hours, id, title }) => (
          <CheckboxRow
            key={id}
            title={title}
            titleLineCount={2}
            subtitle={`${getCategoryName(category)} · ${formatDate(completedOn)}`}
            value={formatHours(hours)}
            isChecked={!excludedIds.has(id)}
            onChange={() => toggleCandidate(id)}
          />
        ))}
        {candidates.length > visibleCount && (
          <ListRow
            title="Show more"
            value={String(candidates.length - visibleCount)}
            accessory="chevronDown"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ActionList>
      {categoryNames.length > 0 && (
        <Text variant="caption" tone="secondary">
          {`“Always count” also counts ${categoryNames.join(', ')} from now on.`}
        </Text>
      )}
    </Sheet>
  );
}
