import { useState } from 'react';

import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/fields/TextField';

import { verifyUrlSchema } from '../../lib/credentialSchema';
import { VERIFY_URL_FIELD_PROPS } from '../form/verifyUrlFieldProps';

interface VerifyUrlFormProps {
  initialUrl: null | string;
  onSubmit: (url: string) => unknown;
}

export function VerifyUrlForm({ initialUrl, onSubmit }: VerifyUrlFormProps) {
  const [text, setText] = useState(initialUrl ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = verifyUrlSchema.safeParse(text);

  const submitUrl = () => (result.success ? onSubmit(result.data) : setIsSubmitted(true));

  return (
    <>
      <TextField
        {...VERIFY_URL_FIELD_PROPS}
        value={text}
        error={isSubmitted ? result.error?.issues[0]?.message : undefined}
        onChangeText={setText}
      />
      <Button label="Save and open" onPress={submitUrl} />
    </>
  );
}
