/**
 * A phone announces a modal by its content. A browser needs a name on the dialog itself, which the
 * busy overlay's library cannot set, so this copies the name of the overlay's alert.
 */
export function nameBusyDialogs(): void {
  const observer = new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role="dialog"] [role="alert"][aria-label]')) {
      alert.closest('[role="dialog"]')!.ariaLabel ??= alert.ariaLabel;
    }
  });
  observer.observe(document.body, { attributeFilter: ['role'], subtree: true });
}
