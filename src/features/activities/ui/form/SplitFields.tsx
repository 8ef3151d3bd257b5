import { Controller, useFieldArray, useFormState } from 'react-hook-form';

import { getCategoryName } from '@/entities/category/lib/categoryName';
import type { CategorySources } from '@/entities/category/lib/categoryOptions';
import type { CategoryId } from '@/entities/category/model';
import { CategoryField } from '@/entities/category/ui/CategoryField';
import { formatCount } from '@/shared/lib/formatCount';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/Columns';
import { Disclosure } from '@/shared/ui/Disclosure';
import { FormNote } from '@/shared/ui/fields/FormNote';
import { FormHoursField } from '@/shared/ui/fields/FormTextField';
import { RemovableFields } from '@/shared/ui/fields/RemovableFields';

import type { ActivityFormControl } from '../../lib/useActivityForm';

interface SplitFieldsProps {
  control: ActivityFormControl;
  mainCategory: CategoryId;
  categorySources: CategorySources;
}

export function SplitFields({ categorySources, control, mainCategory }: SplitFieldsProps) {
  const { append, fields, remove } = useFieldArray({ control, name: 'categorySplit' });
  const { errors } = useFormState({ control, name: 'categorySplit' });

  return (
    <Disclosure
      title="Split by category"
      summary={fields.length > 0 ? formatCount(fields.length, 'part') : undefined}
      isInitiallyExpanded={fields.length > 0}
      hasError={errors.categorySplit !== undefined}
    >
      <FormNote
        text={`List the hours that cover another topic. The rest count as ${getCategoryName(mainCategory)}.`}
      />
      {fields.map(({ id }, index) => (
        <RemovableFields
          key={id}
          removeLabel={`Remove part ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <Columns weights={[1.4, 1]}>
            <Controller
              control={control}
              name={`categorySplit.${index}.category`}
              render={({ field, fieldState }) => (
                <CategoryField
                  {...categorySources}
                  label={`Part ${index + 1} category`}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <FormHoursField
              control={control}
              name={`categorySplit.${index}.hours`}
              label={`Part ${index + 1} hours`}
            />
          </Columns>
        </RemovableFields>
      ))}
      <Button
        label="Add a part"
        icon="plus"
        variant="tonal"
        size="small"
        onPress={() => append({ category: '', hours: '' }, { shouldFocus: false })}
      />
    </Disclosure>
  );
}
