import { saveEntitlement } from '@/entities/entitlement/service';
import { logError } from '@/shared/lib/logError';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { BillingError } from '@/shared/services/billing';

/** Caches the store's answer. While the store is unreachable, the cached answer stands. */
export async function refreshEntitlement({ services, store }: Runtime): Promise<void> {
  try {
    const storeEntitlement = await services.billing.getCurrentEntitlement();
    store.write((transaction) => saveEntitlement(transaction, storeEntitlement));
  } catch (error) {
    if (!(error instanceof BillingError)) {
      throw error;
    }
  }
}

/** Asks the store now, and again on foreground, on reconnection and when the store reports a change. */
export function startEntitlementRefresh(runtime: Runtime): () => void {
  const { billing, networkMonitor } = runtime.services;
  const runRefresh = () => refreshEntitlement(runtime).catch(logError);
  const unsubscribeFunctions = [
    runtime.subscribeToForeground(runRefresh),
    billing.subscribeToChanges(runRefresh),
    networkMonitor.subscribeToChanges((isOnline) => isOnline && runRefresh()),
  ];
  runRefresh();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
