import type { ActivityDraft } from '@/entities/activity/model';
import { createActivity } from '@/entities/activity/service';
import type { CredentialDraft } from '@/entities/credential/model';
import { createCredential } from '@/entities/credential/service';
import { saveEntitlement } from '@/entities/entitlement/service';
import { createRuntime, type Runtime } from '@/shared/runtime/createRuntime';

import {
  createTestServices,
  type TestServiceOverrides,
  type TestServices,
} from './createTestServices';
import {
  createActivityDraft,
  createCredentialDraft,
  createLinks,
  floridaCredential,
  texasCredential,
} from './factories';

export type TestRuntime = Runtime & { services: TestServices };

/** Returns a migrated runtime on the free tier, with no subscriber started. */
export async function createTestRuntime(overrides?: TestServiceOverrides): Promise<TestRuntime> {
  const services = (await createTestServices(overrides)) as TestServices;
  return Object.assign(await createRuntime(services), { services });
}

export function grantPro({ store }: Runtime): void {
  store.write((transaction) => saveEntitlement(transaction, { kind: 'lifetime', expiresAt: null }));
}

export function addCredential({ store }: Runtime, overrides?: Partial<CredentialDraft>): string {
  return store.write((transaction) =>
    createCredential(transaction, createCredentialDraft(overrides)),
  );
}

export function addActivity({ store }: Runtime, overrides?: Partial<ActivityDraft>): string {
  return store.write((transaction) => createActivity(transaction, createActivityDraft(overrides)));
}

/** Adds the Florida and Texas credentials and five activities: Florida earns 4 h and Texas 3 h. */
export function addSampleActivities(runtime: Runtime) {
  const floridaId = addCredential(runtime, floridaCredential);
  const texasId = addCredential(runtime, texasCredential);
  const sampleActivities: Partial<ActivityDraft>[] = [
    {
      title: 'Linked to both',
      hours: 3,
      completedOn: '2026-06-01',
      links: createLinks(floridaId, texasId),
    },
    {
      title: 'Before the Texas cycle',
      hours: 2,
      completedOn: '2025-08-01',
      links: createLinks(texasId),
    },
    { title: 'Not linked', hours: 1.5, completedOn: '2026-06-02' },
    {
      title: 'Before the Florida cycle',
      hours: 4,
      completedOn: '2025-04-30',
      links: createLinks(floridaId),
    },
    {
      title: 'First Florida day',
      hours: 1,
      completedOn: '2025-05-01',
      links: createLinks(floridaId),
    },
  ];
  const activityIds = sampleActivities.map((activity) => addActivity(runtime, activity));
  return { floridaId, texasId, activityIds };
}
