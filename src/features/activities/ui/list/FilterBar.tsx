import { useState } from 'react';
import { ScrollView } from 'react-native';

import { selectActivityCategories } from '@/entities/activity/lib/usedCategories';
import { getCategoryName } from '@/entities/category/lib/categoryName';
import { sortCategories } from '@/entities/category/lib/categoryOptions';
import { selectCredentials } from '@/entities/credential/lib/queries';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Database } from '@/shared/services/database';
import { SPACING } from '@/shared/theme/createTheme';
import { Chip, RemovableChip } from '@/shared/ui/Chip';
import { SearchField } from '@/shared/ui/fields/SearchField';
import { OptionSheet, type SelectOption } from '@/shared/ui/sheets/OptionSheet';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { type ActivityFilters, NO_CREDENTIAL_OPTION } from '../../lib/useActivityFilters';
import { DateFilterSheet } from './DateFilterSheet';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

function selectCredentialOptions(database: Database): SelectOption<string>[] {
  return [
    ...selectCredentials(database).map(({ archivedAt, id, name }) => ({
      value: id,
      label: name,
      description: archivedAt === null ? undefined : 'Archived',
    })),
    { ...NO_CREDENTIAL_OPTION, description: 'CE that isn’t linked to any license' },
  ];
}

function selectCategoryOptions(database: Database): SelectOption<string>[] {
  return sortCategories(selectActivityCategories(database)).map((value) => ({
    value,
    label: getCategoryName(value),
  }));
}

export function FilterBar({ filters }: { filters: ActivityFilters }) {
  const isLargeText = useIsLargeText();
  const { category, credential, dates } = filters;
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  return (
    <>
      <SearchField
        placeholder={isLargeText ? 'Search' : 'Search title, provider or notes'}
        query={filters.query}
        onChangeQuery={filters.setQuery}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -SPACING.lg }}
        contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.lg }}
      >
        <OptionFilter
          title="License"
          selectedLabel={credential?.label}
          selectOptions={selectCredentialOptions}
          onChange={filters.setCredentialId}
        />
        <OptionFilter
          title="Category"
          selectedLabel={category && getCategoryName(category)}
          selectOptions={selectCategoryOptions}
          onChange={filters.setCategory}
        />
        {dates ? (
          <RemovableChip label={dates.label} onRemove={() => filters.setDates(null)} />
        ) : (
          <Chip label="Date" trailingIcon="chevronDown" onPress={() => setIsDateSheetOpen(true)} />
        )}
      </ScrollView>
      <DateFilterSheet
        isVisible={isDateSheetOpen}
        onSelect={filters.setDates}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </>
  );
}

interface OptionFilterProps {
  title: string;
  selectedLabel: string | undefined;
  /** Runs when the sheet opens, so the list's first render does not wait for it. */
  selectOptions: (database: Database) => SelectOption<string>[];
  onChange: (value: string | undefined) => void;
}

function OptionFilter({ onChange, selectedLabel, selectOptions, title }: OptionFilterProps) {
  const { store } = useRuntime();
  const [options, setOptions] = useState<SelectOption<string>[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    setOptions(selectOptions(store.database));
    setIsOpen(true);
  };

  return (
    <>
      {selectedLabel === undefined ? (
        <Chip label={title} trailingIcon="chevronDown" onPress={openSheet} />
      ) : (
        <RemovableChip label={selectedLabel} onRemove={() => onChange(undefined)} />
      )}
      <OptionSheet
        title={title}
        isVisible={isOpen}
        isSearchable={options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
        options={options}
        value={null}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
