import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { searchTemplates } from '@/entities/template/lib/searchTemplates';
import type { Template } from '@/entities/template/model';
import { formatHours } from '@/shared/lib/hours';
import { Button } from '@/shared/ui/Button';
import { SearchField } from '@/shared/ui/fields/SearchField';
import { ActionListItem } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { SectionHeader } from '@/shared/ui/Section';
import { StateView } from '@/shared/ui/StateView';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { formatCycleLength } from '../lib/cycles';

const ESTIMATED_ROW_HEIGHT = 66;

type PickerItem = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'template'; template: Template; isFirst: boolean; isLast: boolean }
);

function getPickerItems(query: string): PickerItem[] {
  return searchTemplates(query).flatMap(({ name, profession, templates }): PickerItem[] => [
    { type: 'header', key: `profession/${profession}`, title: name },
    ...templates.map((template, index) => ({
      type: 'template' as const,
      key: template.id,
      template,
      isFirst: index === 0,
      isLast: index === templates.length - 1,
    })),
  ]);
}

function PickerItemView({ item }: { item: PickerItem }) {
  if (item.type === 'header') {
    return (
      <View style={styles.header}>
        <SectionHeader title={item.title} />
      </View>
    );
  }
  const { cycleMonths, id, name, requiredHours } = item.template;
  const hoursText = requiredHours === 0 ? 'No hours required' : formatHours(requiredHours);
  return (
    <ActionListItem isFirst={item.isFirst} isLast={item.isLast}>
      <ListRow
        title={name}
        subtitle={`${hoursText} · ${formatCycleLength(cycleMonths)}`}
        onPress={() =>
          router.navigate({ pathname: '/credentials/new', params: { templateId: id } })
        }
      />
    </ActionListItem>
  );
}

export function TemplatePickerScreen() {
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const items = getPickerItems(query);

  return (
    <StackScreen
      title="Choose your license"
      isScrollable={items.length === 0}
      toolbar={
        <SearchField
          placeholder={isLargeText ? 'Search' : 'Search, like “Florida RN”'}
          accessibilityLabel="Search templates"
          query={query}
          onChangeQuery={setQuery}
        />
      }
      footer={
        <Button
          label="Custom license"
          variant={items.length === 0 ? 'primary' : 'tonal'}
          onPress={() => router.navigate('/credentials/new')}
        />
      }
    >
      {items.length === 0 ? (
        <StateView
          isCompact
          illustration="noResults"
          title="No template matches"
          message="Try your state and profession, or add a custom license with your own hours."
        />
      ) : (
        <ScreenList
          // Remounting returns the list to its top for each query.
          key={query}
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          renderItem={({ item }) => <PickerItemView item={item} />}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({ header: { paddingTop: theme.spacing.sm } }));
