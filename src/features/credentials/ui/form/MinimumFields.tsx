import { Controller, useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { selectUsedCategories } from '@/entities/activity/lib/usedCategories';
import { getCategoryName } from '@/entities/category/lib/categoryName';
import { GENERAL_CATEGORY } from '@/entities/category/model';
import { CategoryField } from '@/entities/category/ui/CategoryField';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/Columns';
import { Disclosure } from '@/shared/ui/Disclosure';
import { RemovableFields } from '@/shared/ui/fields/RemovableFields';

import type { CycleFormValues } from '../../lib/formValues';
import { ControlledHoursField } from './ControlledFields';
import { CountedCategoriesField } from './CountedCategoriesField';

function summarizeMinimums(minimums: CycleFormValues['minimums']): string {
  const descriptions = minimums
    .filter(({ category, hours }) => category && hours)
    .map(({ category, hours }) => `${getCategoryName(category)} ${hours} h`);
  return descriptions.join(' · ') || 'None';
}

function MinimumRows() {
  const { control, getValues, setValue } = useFormContext<CycleFormValues>();
  const { append, fields, remove } = useFieldArray({ control, name: 'minimums' });
  const usedCategories = useRecordQuery(selectUsedCategories);

  // A cycle without rows matches every category, so its first row would exclude general courses.
  const addMinimum = () => {
    if (fields.length === 0 && getValues('countedCategories').length === 0) {
      setValue('countedCategories', [GENERAL_CATEGORY]);
    }
    append({ category: '', hours: '' }, { shouldFocus: false });
  };

  const removeMinimum = (index: number) => {
    const isOnlyGeneralCounted = getValues('countedCategories').every(
      (category) => category === GENERAL_CATEGORY,
    );
    if (fields.length === 1 && isOnlyGeneralCounted) {
      setValue('countedCategories', []);
    }
    remove(index);
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <RemovableFields
          key={id}
          removeLabel={`Remove minimum ${index + 1}`}
          onRemove={() => removeMinimum(index)}
        >
          <Columns weights={[1.9, 1]}>
            <Controller
              control={control}
              name={`minimums.${index}.category`}
              render={({ field, fieldState }) => (
                <CategoryField
                  label={`Category ${index + 1}`}
                  usedCategories={usedCategories}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <ControlledHoursField
              name={`minimums.${index}.hours`}
              label="At least"
              aria-label={`Minimum hours for category ${index + 1}`}
            />
          </Columns>
        </RemovableFields>
      ))}
      <Button label="Add a minimum" icon="plus" variant="tonal" size="small" onPress={addMinimum} />
      <CountedCategoriesField hasMinimums={fields.length > 0} usedCategories={usedCategories} />
    </>
  );
}

export function MinimumFields() {
  const { control } = useFormContext<CycleFormValues>();
  const minimums = useWatch({ control, name: 'minimums' });
  const { errors } = useFormState({ control, name: 'minimums' });

  return (
    <Disclosure
      title="Category minimums"
      summary={summarizeMinimums(minimums)}
      hasError={errors.minimums !== undefined}
    >
      <MinimumRows />
    </Disclosure>
  );
}
