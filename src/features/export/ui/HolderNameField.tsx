import { useSetting } from '@/entities/settings/lib/useSetting';
import { updateSettings } from '@/entities/settings/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { TextField } from '@/shared/ui/fields/TextField';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

const MAX_NAME_LENGTH = 120;

export function HolderNameField() {
  const runtime = useRuntime();
  return (
    <TextField
      label="Name on transcript (optional)"
      placeholder="Full name"
      value={useSetting('holderName')}
      onChangeText={(holderName) => updateSettings(runtime, { holderName }).catch(showErrorToast)}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
