import { formatCount } from '@/shared/lib/formatCount';
import { formatDate } from '@/shared/lib/formatDate';
import { formatHours, sumHours } from '@/shared/lib/hours';
import { Banner } from '@/shared/ui/Banner';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import type { ImportPlan } from '../lib/planImport';

const PREVIEW_ROW_COUNT = 5;

const formatActivityCount = (count: number) => formatCount(count, 'activity', 'activities');

export function PreviewSection({
  plan,
  hasCredentials,
}: {
  plan: ImportPlan;
  hasCredentials: boolean;
}) {
  const { activities, duplicateCount } = plan;
  const hiddenCount = activities.length - PREVIEW_ROW_COUNT;
  const unlinkedCount = activities.filter(({ links }) => links.length === 0).length;
  const linkAdvice = hasCredentials
    ? 'A license’s page offers the ones whose dates fit.'
    : 'Add a license afterward and we’ll offer to count them.';

  return (
    <Section
      title="Preview"
      trailingText={formatHours(sumHours(activities.map(({ hours }) => hours)))}
    >
      {activities.length > 0 && (
        <ActionList>
          {activities
            .slice(0, PREVIEW_ROW_COUNT)
            .map(({ rowNumber, title, provider, completedOn, hours }) => (
              <ListRow
                key={rowNumber}
                title={title}
                titleLineCount={2}
                subtitle={[provider, formatDate(completedOn)].filter(Boolean).join(' · ')}
                isEmphasized
                trailing={<Text variant="bodyStrong">{formatHours(hours)}</Text>}
              />
            ))}
          {hiddenCount > 0 && <ListRow title={`And ${hiddenCount} more`} />}
        </ActionList>
      )}
      {duplicateCount > 0 && (
        <Banner
          message={`Skipping ${formatActivityCount(duplicateCount)} that you already have or that the file repeats.`}
        />
      )}
      {unlinkedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatActivityCount(unlinkedCount)} won’t count toward a license yet. ${linkAdvice}`}
        />
      )}
    </Section>
  );
}
