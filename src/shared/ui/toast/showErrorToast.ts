import { getErrorMessage } from '../../lib/errorMessage';
import { showToast } from './toastStore';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}
