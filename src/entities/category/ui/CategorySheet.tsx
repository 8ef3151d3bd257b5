import { useState } from 'react';

import { SearchField } from '@/shared/ui/fields/SearchField';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { RadioRow } from '@/shared/ui/lists/RadioRow';
import { Section } from '@/shared/ui/Section';
import { Sheet } from '@/shared/ui/sheets/Sheet';

import { getCategoryName, isSameCategory } from '../lib/categoryName';
import { type CategorySources, getCategoryOptions } from '../lib/categoryOptions';
import type { CategoryId } from '../model';

interface CategoryListProps extends CategorySources {
  value: CategoryId | null;
  /** `onClose` is called as well. */
  onSelect: (category: CategoryId) => void;
}

interface CategorySheetProps extends CategoryListProps {
  title?: string;
  isVisible: boolean;
  onClose: () => void;
}

export function CategorySheet({
  isVisible,
  onClose,
  onSelect,
  title = 'Category',
  ...listProps
}: CategorySheetProps) {
  const [query, setQuery] = useState('');

  const closeSheet = () => {
    setQuery('');
    onClose();
  };

  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      onClose={closeSheet}
      toolbar={
        <SearchField
          placeholder="Search or add a category"
          query={query}
          onChangeQuery={setQuery}
        />
      }
    >
      <CategoryList
        {...listProps}
        query={query}
        onSelect={(category) => {
          closeSheet();
          onSelect(category);
        }}
      />
    </Sheet>
  );
}

function CategoryList({
  onSelect,
  query,
  suggestedCategories,
  usedCategories = [],
  value,
}: CategoryListProps & { query: string }) {
  const { addable, others, suggested } = getCategoryOptions(
    { suggestedCategories, usedCategories: value ? [...usedCategories, value] : usedCategories },
    query,
  );

  const renderSection = (title: string, categories: CategoryId[]) =>
    categories.length > 0 && (
      <Section title={title}>
        <ActionList>
          {categories.map((category) => (
            <RadioRow
              key={category}
              title={getCategoryName(category)}
              isSelected={value !== null && isSameCategory(category, value)}
              onSelect={() => onSelect(category)}
            />
          ))}
        </ActionList>
      </Section>
    );

  return (
    <>
      {renderSection('Suggested', suggested)}
      {renderSection(suggested.length > 0 ? 'Other categories' : 'Categories', others)}
      {addable !== null && (
        <ActionList>
          <ListRow
            icon="plus"
            title={`Add “${getCategoryName(addable)}”`}
            accessory={null}
            onPress={() => onSelect(addable)}
          />
        </ActionList>
      )}
    </>
  );
}
