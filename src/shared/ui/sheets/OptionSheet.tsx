import { useState } from 'react';

import { normalizeText } from '../../lib/normalizeText';
import { SearchField } from '../fields/SearchField';
import { ActionList } from '../lists/ActionList';
import { RadioRow } from '../lists/RadioRow';
import { StateView } from '../StateView';
import { Sheet } from './Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  isVisible: boolean;
  options: readonly SelectOption<Value>[];
  value: null | Value;
  /** `onClose` is called as well. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  isSearchable?: boolean;
}

function filterOptions<Value>(options: readonly SelectOption<Value>[], query: string) {
  const terms = normalizeText(query).split(' ');
  return options.filter(({ description = '', label }) => {
    const searchText = normalizeText(`${label} ${description}`);
    return terms.every((term) => searchText.includes(term));
  });
}

export function OptionSheet<Value extends number | string>({
  isSearchable = false,
  onClose,
  onSelect,
  options,
  value,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(options, query);

  const closeSheet = () => {
    setQuery('');
    onClose();
  };

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      toolbar={
        isSearchable ? (
          <SearchField placeholder="Search" query={query} onChangeQuery={setQuery} />
        ) : undefined
      }
    >
      {matchingOptions.length === 0 ? (
        <StateView
          isCompact
          illustration="noResults"
          title="No matches"
          message="Try another word."
        />
      ) : (
        <ActionList>
          {matchingOptions.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onSelect={() => {
                closeSheet();
                onSelect(option.value);
              }}
            />
          ))}
        </ActionList>
      )}
    </Sheet>
  );
}
