import { selectActivities } from '@/entities/activity/lib/queries';
import { updateActivity } from '@/entities/activity/service';
import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { storeCertificate } from '@/entities/certificate/service';
import { loadSettings, updateSettings } from '@/entities/settings/service';
import { runSync } from '@/features/sync/lib/syncScheduler';
import { createRuntime, type Runtime } from '@/shared/runtime/createRuntime';

import { addActivityWithCertificate, createInspectedFile } from './addCertificate';
import { createRemoteDirectory } from './createTestServices';
import { createTestRuntime } from './testRuntime';

export function turnSyncOn(runtime: Runtime): Promise<void> {
  return updateSettings(runtime, { syncOn: true, syncState: 'pending' });
}

/** Returns two devices that share `remoteDirectory`. Sync is on, and runs only when called. */
export async function createDevicePair() {
  const remoteDirectory = createRemoteDirectory();
  const first = await createTestRuntime({ remoteDirectory });
  const second = await createTestRuntime({ remoteDirectory });
  await Promise.all([first, second].map(turnSyncOn));
  return { first, second, remoteDirectory };
}

export async function syncInOrder(...runtimes: Runtime[]): Promise<void> {
  for (const runtime of runtimes) {
    await runSync(runtime);
  }
}

/** Returns the runtime of a new process over the same services, with no subscriber started. */
export async function relaunchRuntime<Services extends Runtime['services']>(services: Services) {
  const runtime = Object.assign(await createRuntime(services), { services });
  await loadSettings(runtime);
  return runtime;
}

/** As `addActivityWithCertificate`, but returns only the activity's id. */
export async function addActivityWithFile(
  ...parameters: Parameters<typeof addActivityWithCertificate>
): Promise<string> {
  return (await addActivityWithCertificate(...parameters)).activityId;
}

export function attachFile(runtime: Runtime, activityId: string, content: string): Promise<void> {
  return storeCertificate(runtime, createInspectedFile(content), (transaction, { id }) =>
    updateActivity(transaction, activityId, { certificateId: id }),
  );
}

export function getActivityTitles({ store }: Runtime): string[] {
  return selectActivities(store.database)
    .map((activity) => activity.title)
    .sort();
}

/** Returns the sorted contents of the files in the certificates directory. */
export async function readCertificateTexts({ services }: Runtime): Promise<string[]> {
  const { documents, readBytes } = services.fileStore;
  const paths = await documents.listFiles(CERTIFICATE_DIRECTORY);
  const contents = await Promise.all(
    paths.map(async (path) => readBytes(await documents.getUri(path))),
  );
  return contents.map((bytes) => new TextDecoder().decode(bytes)).sort();
}
