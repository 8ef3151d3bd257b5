import { useState } from 'react';

import type { FieldProps } from '@/shared/ui/fields/FieldFrame';
import { PickerField } from '@/shared/ui/fields/PickerField';

import { getCategoryName } from '../lib/categoryName';
import type { CategorySources } from '../lib/categoryOptions';
import type { CategoryId } from '../model';
import { CategorySheet } from './CategorySheet';

interface CategoryFieldProps extends CategorySources, FieldProps {
  /** `null` and the empty string both mean no category. */
  value: CategoryId | null;
  onChange: (category: CategoryId) => void;
}

export function CategoryField({
  onChange,
  suggestedCategories,
  usedCategories,
  value,
  ...fieldProps
}: CategoryFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? getCategoryName(value) : null}
        placeholder="Choose"
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <CategorySheet
        isVisible={isOpen}
        value={value}
        suggestedCategories={suggestedCategories}
        usedCategories={usedCategories}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
