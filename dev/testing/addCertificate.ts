import type { ActivityDraft } from '@/entities/activity/model';
import { createActivity } from '@/entities/activity/service';
import { storeCertificate } from '@/entities/certificate/service';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { createActivityDraft } from './factories';

/** Stores `content` as the bytes of a one-page PDF, without reading it, and files an activity for it. */
export function addActivityWithCertificate(
  runtime: Runtime,
  content: string,
  overrides?: Partial<ActivityDraft>,
) {
  const bytes = new TextEncoder().encode(content);
  const file = {
    bytes,
    fileName: 'certificate.pdf',
    mime: 'pdf' as const,
    pageCount: 1,
    readerError: null,
  };
  return storeCertificate(runtime, file, (transaction, certificate) => ({
    certificate,
    activityId: createActivity(
      transaction,
      createActivityDraft({ ...overrides, certificateId: certificate.id }),
    ),
  }));
}
