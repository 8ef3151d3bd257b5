import type { LinkOpener } from '@/shared/services/linkOpener';
import { showToast } from '@/shared/ui/toast/toastStore';

/** Shows a toast and resolves to false when the system cannot open `url`. */
export async function openWebPage(linkOpener: LinkOpener, url: string): Promise<boolean> {
  try {
    await linkOpener.openUrl(url);
    return true;
  } catch {
    showToast({ message: 'That page can’t be opened. Check that your phone has a web browser.' });
    return false;
  }
}
