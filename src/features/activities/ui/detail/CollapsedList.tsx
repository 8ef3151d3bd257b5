import { type ReactElement, useState } from 'react';

import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';

const COLLAPSED_ROW_COUNT = 5;

/** An `ActionList` that renders only its first rows until the user expands it. */
export function CollapsedList({ children }: { children: ReactElement[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? children : children.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <ActionList>
      {rows}
      {rows.length < children.length && (
        <ListRow
          title={`Show all ${children.length}`}
          accessory="chevronDown"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ActionList>
  );
}
