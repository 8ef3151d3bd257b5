import { useState } from 'react';

import { formatCount } from '@/shared/lib/formatCount';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';

import type { RejectedRow } from '../lib/parseActivityRows';

const PAGE_ROW_COUNT = 20;

export function RejectedRowsSection({ rows }: { rows: RejectedRow[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_ROW_COUNT);
  return (
    <Section
      title={`${formatCount(rows.length, 'row')} left out`}
      footnote="Correct the file and import it again. Nothing is added twice."
    >
      <ActionList>
        {rows.slice(0, visibleCount).map(({ rowNumber, cause }) => (
          <ListRow
            key={rowNumber}
            title={`Row ${rowNumber}`}
            subtitle={cause}
            subtitleTone="danger"
          />
        ))}
        {rows.length > visibleCount && (
          <ListRow
            title="Show more"
            accessory="chevronDown"
            onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
          />
        )}
      </ActionList>
    </Section>
  );
}
