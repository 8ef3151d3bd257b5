import type { ActivityDraft } from '@/entities/activity/model';
import { createActivity } from '@/entities/activity/service';
import { storeCertificate } from '@/entities/certificate/service';
import type { Runtime } from '@/shared/runtime/createRuntime';

import { createActivityDraft } from './factories';

type CertificateContent = string | Uint8Array;
type ActivityOverrides = Partial<ActivityDraft> & { fileName?: string };

/** Describes `content` as the bytes of a one-page PDF, without reading it. */
export function createInspectedFile(content: CertificateContent, fileName = 'certificate.pdf') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { bytes, fileName, mime: 'pdf', pageCount: 1, readerError: null } as const;
}

/** Adds an activity whose certificate is a file that holds `content`. */
export function addActivityWithCertificate(
  runtime: Runtime,
  content: CertificateContent,
  { fileName, ...overrides }: ActivityOverrides = {},
) {
  const file = createInspectedFile(content, fileName);
  return storeCertificate(runtime, file, (transaction, certificate) => ({
    certificate,
    activityId: createActivity(
      transaction,
      createActivityDraft({ ...overrides, certificateId: certificate.id }),
    ),
  }));
}
