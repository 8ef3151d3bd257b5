import { useState } from 'react';
import { useController } from 'react-hook-form';

import { normalizeText } from '@/shared/lib/normalizeText';
import { Button } from '@/shared/ui/Button';
import { FormNote } from '@/shared/ui/fields/FormNote';
import { SearchField } from '@/shared/ui/fields/SearchField';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { CheckboxRow } from '@/shared/ui/lists/CheckboxRow';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';
import { Sheet } from '@/shared/ui/sheets/Sheet';
import { StateView } from '@/shared/ui/StateView';

import type { LinkOption } from '../../lib/linkOptions';
import type { ActivityFormControl } from '../../lib/useActivityForm';

const MAX_INLINE_ROW_COUNT = 6;

interface LinkFieldsProps {
  control: ActivityFormControl;
  options: LinkOption[];
  hasDate: boolean;
}

export function LinkFields({ control, hasDate, options }: LinkFieldsProps) {
  const { field } = useController({ control, name: 'linkChoices' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [query, setQuery] = useState('');
  const checkedCount = options.filter((option) => option.isChecked).length;
  const uncheckedNote = hasDate
    ? 'With none checked, it’s saved but adds no hours to a license.'
    : 'Choose the date, and matching licenses are checked for you.';
  const sheetOptions = isSheetOpen
    ? options.filter(({ credential }) =>
        normalizeText(credential.name).includes(normalizeText(query)),
      )
    : [];

  const renderRow = ({ credential, effect, isChecked, isUncounted, note }: LinkOption) => (
    <CheckboxRow
      key={credential.id}
      title={credential.name}
      subtitle={note}
      subtitleTone={isUncounted ? 'warning' : 'secondary'}
      value={effect}
      isChecked={isChecked}
      onChange={() => field.onChange({ ...field.value, [credential.id]: !isChecked })}
    />
  );
  const closeSheet = () => {
    setIsSheetOpen(false);
    setQuery('');
  };

  if (options.length === 0) {
    return (
      <Section title="Counts toward">
        <FormNote text="You have no active license yet. Save this now, and count it when you add one." />
      </Section>
    );
  }

  return (
    <Section title="Counts toward" footnote={checkedCount === 0 ? uncheckedNote : undefined}>
      <ActionList>
        {options.slice(0, MAX_INLINE_ROW_COUNT).map(renderRow)}
        {options.length > MAX_INLINE_ROW_COUNT && (
          <ListRow
            title={`All ${options.length} licenses`}
            value={`${checkedCount} checked`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ActionList>
      <Sheet
        title="Counts toward"
        isVisible={isSheetOpen}
        onClose={closeSheet}
        toolbar={
          <SearchField placeholder="Search licenses" query={query} onChangeQuery={setQuery} />
        }
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {sheetOptions.length === 0 && query !== '' ? (
          <StateView
            isCompact
            illustration="noResults"
            title="No matches"
            message="Try another word."
          />
        ) : (
          <ActionList>{sheetOptions.map(renderRow)}</ActionList>
        )}
      </Sheet>
    </Section>
  );
}
