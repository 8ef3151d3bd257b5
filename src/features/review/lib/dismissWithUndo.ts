import type { Staged } from '@/entities/staged/model';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { showToast } from '@/shared/ui/toast/toastStore';

import { dismissItem } from './reviewActions';

export function dismissWithUndo(runtime: Runtime, staged: Staged, message: string): void {
  showToast({ message, action: { label: 'Undo', onPress: dismissItem(runtime, staged) } });
}
