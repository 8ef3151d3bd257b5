import type { Runtime } from '@/shared/runtime/createRuntime';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';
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
    showErrorToast(error);
  }
}
