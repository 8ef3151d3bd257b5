import { useState } from 'react';

import type { Credential, VerifyResult } from '@/entities/credential/model';
import { recordVerification, setVerifyUrl } from '@/entities/credential/service';
import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { playSaveHaptic } from '@/shared/ui/playSaveHaptic';
import { tryWrite } from '@/shared/ui/toast/writeWithUndo';

import { openWebPage } from './openWebPage';

/** A failure closes the sheet, which would cover the toast that reports it. */
export function useVerification({ id, licenseNumber, verifyUrl }: Credential) {
  const { services, store } = useRuntime();
  const [step, setStep] = useState<'result' | 'url' | null>(null);

  const openLookupPage = async (url: string) => {
    if (licenseNumber !== null) {
      await services.clipboard.copyText(licenseNumber).catch(logError);
    }
    const isOpened = await openWebPage(services.linkOpener, url);
    setStep(isOpened ? 'result' : null);
  };

  return {
    step,
    startVerification: () => (verifyUrl === null ? setStep('url') : openLookupPage(verifyUrl)),
    cancelVerification: () => setStep(null),
    editUrl: () => setStep('url'),
    saveUrl: (url: string) =>
      tryWrite(store, (transaction) => setVerifyUrl(transaction, id, url))
        ? openLookupPage(url)
        : setStep(null),
    saveResult: (result: VerifyResult) => {
      setStep(null);
      if (tryWrite(store, (transaction) => recordVerification(transaction, id, result))) {
        playSaveHaptic();
      }
    },
  };
}
