import { useState } from 'react';

import { canRenew } from '@/entities/credential/lib/cycleDates';
import { deleteCycle, renewCredential } from '@/entities/credential/service';
import { getProgress } from '@/entities/progress/lib/progress';
import { findTemplate } from '@/entities/template/service';
import { formatDate } from '@/shared/lib/formatDate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useToday';
import { Banner } from '@/shared/ui/Banner';
import { FormNote } from '@/shared/ui/fields/FormNote';
import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';
import { showUndoToast } from '@/shared/ui/toast/writeWithUndo';

import { copyCycleRules, getCycleNeighbors, getRenewalDates } from '../lib/cycles';
import { getRenewalNotice } from '../lib/detailText';
import { returnToDetail } from '../lib/returnToDetail';
import { useRouteCredential } from '../lib/useRouteCredential';
import { CredentialNotFoundScreen } from './CredentialNotFoundScreen';
import { CycleForm } from './form/CycleForm';

export function RenewScreen() {
  const { store } = useRuntime();
  const today = useToday();
  // Read once: saving adds a cycle, which would change the screen during its exit transition.
  const [totals] = useState(useRouteCredential().totals);
  if (!totals) {
    return <CredentialNotFoundScreen />;
  }
  const { credential } = totals;
  const { cycleIndex, cycleStart, id, name, templateId } = credential;
  if (!canRenew(credential, today)) {
    return (
      <NotFoundScreen
        title="Nothing to renew yet"
        message={`You can renew once this cycle starts on ${formatDate(cycleStart)}.`}
      />
    );
  }
  const notice = getRenewalNotice(getProgress(totals, today, cycleIndex));

  return (
    <CycleForm
      title="Renew cycle"
      submitLabel="Renew"
      initialRules={copyCycleRules(
        credential,
        getRenewalDates(credential, findTemplate(templateId)),
      )}
      neighbors={getCycleNeighbors(credential, cycleIndex + 1)}
      onSave={(rules) => {
        const nextIndex = store.write((transaction) => renewCredential(transaction, id, rules));
        showUndoToast(store, `Renewed through ${formatDate(rules.cycleEnd)}`, (transaction) =>
          deleteCycle(transaction, id, nextIndex),
        );
        return () => returnToDetail(id);
      }}
    >
      {notice && <Banner {...notice} />}
      <FormNote
        text={`Once you’ve renewed ${name} with your board, confirm its next cycle. The old cycle and its CE are kept for audits.`}
      />
    </CycleForm>
  );
}
