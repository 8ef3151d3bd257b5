export function ImportProgressToast() {
  return null;
}
