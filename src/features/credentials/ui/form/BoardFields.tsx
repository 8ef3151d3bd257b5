import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useToday } from '@/shared/runtime/useToday';
import { Disclosure } from '@/shared/ui/Disclosure';

import type { CredentialFormValues } from '../../lib/formValues';
import { ControlledDateField, ControlledTextField } from './ControlledFields';
import { VERIFY_URL_FIELD_PROPS } from './verifyUrlFieldProps';

const FIELD_NAMES = ['board', 'region', 'issueDate', 'verifyUrl'] as const;

export function BoardFields() {
  const today = useToday();
  const { control } = useFormContext<CredentialFormValues>();
  const board = useWatch({ control, name: 'board' });
  const { errors } = useFormState({ control, name: FIELD_NAMES });

  return (
    <Disclosure
      title="Board and issue date"
      summary={board || 'Optional'}
      hasError={FIELD_NAMES.some((name) => errors[name])}
    >
      <ControlledTextField isWrapping name="board" label="Issuing board" autoCapitalize="words" />
      <ControlledTextField name="region" label="State or region" autoCapitalize="words" />
      <ControlledDateField isOptional name="issueDate" label="Issued on" maximumDate={today} />
      <ControlledTextField name="verifyUrl" {...VERIFY_URL_FIELD_PROPS} />
    </Disclosure>
  );
}
