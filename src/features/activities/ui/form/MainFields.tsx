import { useController } from 'react-hook-form';

import type { CategorySources } from '@/entities/category/lib/categoryOptions';
import { CategoryField } from '@/entities/category/ui/CategoryField';
import type { FieldName } from '@/entities/staged/lib/fields';
import { useToday } from '@/shared/runtime/useToday';
import { Columns } from '@/shared/ui/Columns';
import { DateField } from '@/shared/ui/fields/DateField';
import { FormHoursField, FormTextField } from '@/shared/ui/fields/FormTextField';

import type { ActivityFormControl } from '../../lib/useActivityForm';
import type { FieldReview } from '../../lib/useFieldReview';

/** Changing the hours or the category can resolve an error in the split. */
const SPLIT_DEPENDENCY = { deps: 'categorySplit' } as const;

interface MainFieldsProps {
  control: ActivityFormControl;
  review: FieldReview;
  categorySources: CategorySources;
}

export function MainFields({ categorySources, control, review }: MainFieldsProps) {
  const today = useToday();
  const date = useController({ control, name: 'completedOn' });
  const category = useController({ control, name: 'category', rules: SPLIT_DEPENDENCY });
  // A warning badge and its reason need the full width.
  const isStacked = review.failingNames.some((name) => name === 'hours' || name === 'category');

  const getTextProps = (name: FieldName) => ({
    ...review.getFieldProps(name),
    control,
    name,
    onChangeText: () => review.markEdited(name),
  });
  const getPickerProps = (
    name: FieldName,
    { field, fieldState }: typeof category | typeof date,
  ) => ({
    ...review.getFieldProps(name),
    value: field.value,
    error: fieldState.error?.message,
    onChange: (value: string) => {
      field.onChange(value);
      review.markEdited(name);
    },
  });

  const hoursField = (
    <FormHoursField label="Hours" rules={SPLIT_DEPENDENCY} {...getTextProps('hours')} />
  );
  const categoryField = (
    <CategoryField
      label="Category"
      {...categorySources}
      {...getPickerProps('category', category)}
    />
  );

  return (
    <>
      <FormTextField
        isWrapping
        label="Title"
        placeholder="Course or event"
        autoCapitalize="words"
        {...getTextProps('title')}
      />
      <FormTextField
        isWrapping
        label="Provider"
        placeholder="Who offered it"
        autoCapitalize="words"
        {...getTextProps('provider')}
      />
      <DateField
        label="Completed on"
        maximumDate={today}
        {...getPickerProps('completedOn', date)}
      />
      {isStacked ? (
        <>
          {hoursField}
          {categoryField}
        </>
      ) : (
        <Columns weights={[1, 1.7]}>
          {hoursField}
          {categoryField}
        </Columns>
      )}
    </>
  );
}
