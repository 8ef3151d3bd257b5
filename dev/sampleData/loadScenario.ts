import { createActivity } from '@/entities/activity/service';
import { inspectCertificateFile } from '@/entities/certificate/lib/inspectCertificateFile';
import { storeCertificate } from '@/entities/certificate/service';
import { createCredential, recordVerification } from '@/entities/credential/service';
import { saveEntitlement } from '@/entities/entitlement/service';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { PickedFile } from '@/shared/services/filePicker';

import { createActivityDraft, createLinks } from '../testing/factories';
import { addSyntheticRecords } from './addSyntheticRecords';
import { SAMPLE_ACTIVITIES, SAMPLE_CREDENTIALS } from './sampleRecords';

type SampleCertificateReader = (fileName: string) => Promise<PickedFile>;

/** Ten times a heavy user's records. */
const LARGE_SCENARIO_SIZE = { credentialCount: 100, activityCount: 5000 };

async function addSampleRecords(runtime: Runtime, readSampleCertificate: SampleCertificateReader) {
  const credentialIds = runtime.store.write((transaction) => ({
    florida: createCredential(transaction, SAMPLE_CREDENTIALS.florida),
    certification: createCredential(transaction, SAMPLE_CREDENTIALS.certification),
    texas: createCredential(transaction, SAMPLE_CREDENTIALS.texas),
  }));
  runtime.store.write((transaction) =>
    recordVerification(transaction, credentialIds.florida, 'active'),
  );

  for (const { credentialKeys, fileName, ...fields } of SAMPLE_ACTIVITIES) {
    const draft = createActivityDraft({
      ...fields,
      links: createLinks(...credentialKeys.map((key) => credentialIds[key])),
    });
    if (fileName === undefined) {
      runtime.store.write((transaction) => createActivity(transaction, draft));
      continue;
    }
    const { uri } = await readSampleCertificate(fileName);
    const file = await inspectCertificateFile(runtime.services, uri);
    await storeCertificate(runtime, { ...file, fileName }, (transaction, certificate) =>
      createActivity(transaction, { ...draft, certificateId: certificate.id }),
    );
  }
}

/** Fills an empty database. The billing fake must own Pro, or its answer revokes the tier set here. */
export async function loadScenario(
  runtime: Runtime,
  scenario: 'large' | 'sample',
  readSampleCertificate: SampleCertificateReader,
): Promise<void> {
  runtime.store.write((transaction) =>
    saveEntitlement(transaction, { kind: 'lifetime', expiresAt: null }),
  );
  if (scenario === 'large') {
    addSyntheticRecords(runtime, LARGE_SCENARIO_SIZE);
  } else {
    await addSampleRecords(runtime, readSampleCertificate);
  }
}
