import { useFormState } from 'react-hook-form';

import { Disclosure } from '@/shared/ui/Disclosure';
import { FormNote } from '@/shared/ui/fields/FormNote';
import { FormHoursField, FormTextField } from '@/shared/ui/fields/FormTextField';

import type { ActivityFormValues } from '../../lib/formValues';
import type { LinkOption } from '../../lib/linkOptions';
import type { ActivityFormControl } from '../../lib/useActivityForm';

interface OptionalFieldsProps {
  control: ActivityFormControl;
  values: ActivityFormValues;
  linkOptions: LinkOption[];
}

export function OptionalFields({ control, linkOptions, values }: OptionalFieldsProps) {
  const { errors } = useFormState({ control });
  const credentials = linkOptions
    .filter((option) => option.isChecked)
    .map((option) => option.credential);

  return (
    <>
      {credentials.length > 0 && (
        <Disclosure
          title="Different hours for a license"
          isInitiallyExpanded={credentials.some(({ id }) => values.linkHours[id])}
          hasError={errors.linkHours !== undefined}
        >
          <FormNote text="If a board credits this course differently, enter the hours it accepts." />
          {credentials.map(({ id, name }) => (
            <FormHoursField
              key={id}
              control={control}
              name={`linkHours.${id}`}
              label={`Hours for ${name}`}
              placeholder={values.hours}
            />
          ))}
        </Disclosure>
      )}
      <Disclosure
        title="Notes"
        isInitiallyExpanded={values.notes !== ''}
        hasError={errors.notes !== undefined}
      >
        <FormTextField control={control} name="notes" label="Your notes" multiline />
      </Disclosure>
    </>
  );
}
