import { getErrorMessage } from '@/shared/lib/errorMessage';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { showToast } from '@/shared/ui/toast/toastStore';

import { restorePro } from './purchase';

export async function restoreWithToast(runtime: Runtime): Promise<void> {
  try {
    const isPro = await restorePro(runtime);
    showToast({
      message: isPro
        ? 'Perennial Pro is restored.'
        : 'No purchase was found for this store account.',
    });
  } catch (error) {
    showToast({ message: getErrorMessage(error) });
  }
}
