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

// Takes the item, not its id: each search creates new items, so React Compiler reads the row again.
function selectListedActivity(runtime: Runtime, item: ActivityItem) {
  return getRowStatement(runtime).get({ id: item.key });
}

/** Only the rows on screen read their full record. */
function ListedActivity({ item }: { item: ActivityItem }) {
  const activity = selectListedActivity(useRuntime(), item);
  return (
    <ActionListItem isFirst={item.isFirst} isLast={item.isLast}>
      {activity && (
        <ActivityRow activity={activity} hours={item.hours} minHeight={ROW_HEIGHT} omitsYear />
      )}
    </ActionListItem>
  );
}

function renderItem({ item }: { item: ListItem }) {
  return item.type === 'activity' ? (
    <ListedActivity item={item} />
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
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={ROW_HEIGHT}
      getFixedItemSize={fontScale <= 1 ? getFixedItemSize : undefined}
      recycleItems
      // A header and a rounded last row stay mounted, so scrolling adds and removes no style.
      alwaysRender={{ top: 1, bottom: 1 }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ month: { paddingTop: theme.spacing.sm } }));
