import { updateCredential } from '@/entities/credential/service';
import { findTemplate } from '@/entities/template/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

import { getCycleNeighbors, getDerivedCycleMonths } from '../lib/cycles';
import { createCredentialFormValues } from '../lib/formValues';
import { returnToDetail } from '../lib/returnToDetail';
import { useRouteCredential } from '../lib/useRouteCredential';
import { CredentialNotFoundScreen } from './CredentialNotFoundScreen';
import { CredentialForm } from './form/CredentialForm';

export function EditCredentialScreen() {
  const { store } = useRuntime();
  const { totals } = useRouteCredential();
  if (!totals) {
    return <CredentialNotFoundScreen />;
  }
  const { credential } = totals;
  const { cycleIndex, id, templateId } = credential;
  const template = findTemplate(templateId);

  return (
    <CredentialForm
      title="Edit license"
      submitLabel="Save license"
      template={template}
      cycleMonths={getDerivedCycleMonths(credential, template)}
      neighbors={getCycleNeighbors(credential, cycleIndex)}
      initialValues={createCredentialFormValues(credential)}
      onSave={(fields) => {
        store.write((transaction) => updateCredential(transaction, id, { ...fields, templateId }));
        return () => returnToDetail(id);
      }}
    />
  );
}
