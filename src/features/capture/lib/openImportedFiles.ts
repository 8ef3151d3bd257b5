import { router } from 'expo-router';

import type { Runtime } from '@/shared/runtime/createRuntime';
import type { PickedFile } from '@/shared/services/filePicker';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { importFiles } from './importFiles';

interface OpenOptions {
  /** Review replaces the current screen in the history. */
  replacesScreen?: boolean;
}

/** One file leads to Review. Several start a bulk import and return to the Dashboard. Never throws. */
export function openImportedFiles(
  runtime: Runtime,
  files: PickedFile[],
  { replacesScreen = false }: OpenOptions = {},
): void {
  try {
    const [id, ...otherIds] = importFiles(runtime, files);
    if (otherIds.length > 0) {
      // `dismissTo` does nothing when the tabs are already on top.
      const navigate = router.canDismiss() ? router.dismissTo : router.navigate;
      navigate('/');
    } else if (id !== undefined) {
      const navigate = replacesScreen ? router.replace : router.push;
      navigate({ pathname: '/review/[id]', params: { id } });
    }
  } catch (error) {
    showErrorToast(error);
  }
}
