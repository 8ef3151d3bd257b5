import type { TextFieldProps } from '@/shared/ui/fields/TextField';

export const VERIFY_URL_FIELD_PROPS: TextFieldProps = {
  label: 'Lookup address',
  placeholder: 'board.gov/lookup',
  hint: 'The page where your board lets anyone check a license.',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};
