import type { ActivityDraft, LinkDraft } from '@/entities/activity/model';
import type { CredentialDraft } from '@/entities/credential/model';

export function createCredentialDraft(overrides: Partial<CredentialDraft> = {}): CredentialDraft {
  return {
    templateId: null,
    name: 'Two-year license',
    licenseNumber: null,
    board: 'State Board',
    region: null,
    issueDate: null,
    verifyUrl: null,
    cycleStart: '2027-01-16',
    cycleEnd: '2029-01-15',
    requiredHours: 30,
    categoryMinimums: [],
    annualMinimumHours: null,
    carriedInHours: null,
    ...overrides,
  };
}

export function createActivityDraft(overrides: Partial<ActivityDraft> = {}): ActivityDraft {
  return {
    title: 'Wound Care in Older Adults',
    provider: 'Harbor Health',
    hours: 3,
    completedOn: '2026-06-01',
    category: 'general',
    categorySplit: [],
    notes: null,
    certificateId: null,
    links: [],
    ...overrides,
  };
}

export function createLinks(...credentialIds: string[]): LinkDraft[] {
  return credentialIds.map((credentialId) => ({ credentialId, hours: null }));
}

/** 30 h from 2027-01-16 to 2029-01-15. Its halfway day is 2028-01-16. */
export const twoYearCredential = createCredentialDraft();

export const floridaCredential = createCredentialDraft({
  name: 'Florida RN',
  licenseNumber: 'RN9000001',
  board: 'Florida Board of Nursing',
  region: 'FL',
  cycleStart: '2025-05-01',
  cycleEnd: '2027-04-30',
  requiredHours: 24,
  categoryMinimums: [
    { category: 'medical-errors', hours: 2 },
    { category: 'laws-rules', hours: 2 },
    { category: 'human-trafficking', hours: 2 },
  ],
});

export const texasCredential = createCredentialDraft({
  name: 'Texas RN',
  licenseNumber: 'TX700002',
  board: 'Texas Board of Nursing',
  region: 'TX',
  cycleStart: '2026-01-01',
  cycleEnd: '2027-12-31',
  requiredHours: 20,
});
