import { router } from 'expo-router';

import { FreeLimitError } from '@/entities/entitlement/service';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import type { PaywallTrigger } from './paywallText';

/** Opens above the current screen, which keeps its draft. */
export function openPaywall(trigger?: PaywallTrigger): void {
  router.navigate({ pathname: '/paywall', params: trigger ? { trigger } : {} });
}

export function reportSaveError(error: unknown): void {
  if (error instanceof FreeLimitError) {
    openPaywall(error.reason);
  } else {
    showErrorToast(error);
  }
}
