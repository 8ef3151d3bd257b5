import { eq, sql } from 'drizzle-orm';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { activityRowColumns } from '@/entities/activity/lib/queries';
import { activityTable } from '@/entities/activity/model';
import { ActivityRow } from '@/entities/activity/ui/ActivityRow';
import { formatMonthYear } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByRuntime } from '@/shared/runtime/memoizeByRuntime';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRevision } from '@/shared/runtime/useDatabaseQuery';
import { ActionListItem } from '@/shared/ui/lists/ActionList';
import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { SectionHeader } from '@/shared/ui/Section';
import { useFontScale } from '@/shared/ui/useFontScale';

import type { ActivityItem, ListItem } from '../../lib/listItems';

/** Fits two lines of title and one of caption at the default text size. */
const ROW_HEIGHT = 90;

/** Spares the list a measurement and a second render for each row that it recycles. */
const getFixedItemSize = (item: ListItem) => (item.type === 'activity' ? ROW_HEIGHT : undefined);

const getRowStatement = memoizeByRuntime(({ store }) =>
  store.database
    .select(activityRowColumns)
    .from(activityTable)
    .where(eq(activityTable.id, sql.placeholder('id')))
    .prepare(),
);

// React Compiler memoizes a call by its arguments, so the revision must be one of them.
function selectListedActivity(runtime: Runtime, id: string, _revision: number) {
  return getRowStatement(runtime).get({ id });
}

interface ListedActivityProps extends Pick<ActivityItem, 'hours' | 'isFirst' | 'isLast'> {
  id: string;
  revision: number;
}

/** Only the rows on screen read their full record, and not again when another page loads. */
function ListedActivity({ hours, id, isFirst, isLast, revision }: ListedActivityProps) {
  const runtime = useRuntime();
  const activity = selectListedActivity(runtime, id, revision);
  return (
    <ActionListItem isFirst={isFirst} isLast={isLast}>
      {activity && (
        <ActivityRow activity={activity} hours={hours} minHeight={ROW_HEIGHT} omitsYear />
      )}
    </ActionListItem>
  );
}

function renderItem(item: ListItem, revision: number) {
  return item.type === 'activity' ? (
    <ListedActivity
      id={item.key}
      hours={item.hours}
      isFirst={item.isFirst}
      isLast={item.isLast}
      revision={revision}
    />
  ) : (
    <View style={styles.month}>
      <SectionHeader title={formatMonthYear(item.key)} trailingText={formatHours(item.hours)} />
    </View>
  );
}

interface ActivityListProps {
  items: ListItem[];
  onEndReached: (() => void) | undefined;
}

export function ActivityList({ items, onEndReached }: ActivityListProps) {
  const fontScale = useFontScale();
  const revision = useRevision('recordRevision');
  return (
    <ScreenList
      data={items}
      extraData={revision}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={ROW_HEIGHT}
      getFixedItemSize={fontScale <= 1 ? getFixedItemSize : undefined}
      recycleItems
      // A header and a rounded last row stay mounted, so scrolling adds and removes no style.
      alwaysRender={{ top: 1, bottom: 1 }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={({ item }) => renderItem(item, revision)}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ month: { paddingTop: theme.spacing.sm } }));
