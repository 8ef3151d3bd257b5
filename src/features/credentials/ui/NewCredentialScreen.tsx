import { router, useLocalSearchParams } from 'expo-router';

import { createCredential } from '@/entities/credential/service';
import { findTemplate } from '@/entities/template/service';
import { requestReminderPermission } from '@/features/reminders/lib/reminderScheduler';
import { logError } from '@/shared/lib/logError';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

import { getFirstCycleMonths } from '../lib/cycles';
import { createTemplateFormValues, EMPTY_FORM_VALUES } from '../lib/formValues';
import { CredentialForm } from './form/CredentialForm';

/** The most common length among the templates. */
const DEFAULT_CYCLE_MONTHS = 24;

export function NewCredentialScreen() {
  const runtime = useRuntime();
  const template = findTemplate(useLocalSearchParams<{ templateId?: string }>().templateId);

  return (
    <CredentialForm
      title="Add license"
      submitLabel="Save license"
      template={template}
      cycleMonths={template ? getFirstCycleMonths(template) : DEFAULT_CYCLE_MONTHS}
      initialValues={template ? createTemplateFormValues(template) : EMPTY_FORM_VALUES}
      onSave={(fields) => {
        const id = runtime.store.write((transaction) =>
          createCredential(transaction, { ...fields, templateId: template?.id ?? null }),
        );
        requestReminderPermission(runtime).catch(logError);
        return () => {
          router.dismissTo('/');
          router.push({ pathname: '/credentials/[id]', params: { id } });
        };
      }}
    />
  );
}
