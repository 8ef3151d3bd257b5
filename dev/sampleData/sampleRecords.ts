import type { ActivityDraft } from '@/entities/activity/model';

import { createCredentialDraft, floridaCredential, texasCredential } from '../testing/factories';

const NURSYS_URL = 'https://www.nursys.com/LQC/LQCTerms.aspx';

export const SAMPLE_CREDENTIALS = {
  florida: createCredentialDraft({
    ...floridaCredential,
    templateId: 'rn-fl',
    verifyUrl: NURSYS_URL,
    categoryMinimums: [...floridaCredential.categoryMinimums, { category: 'general', hours: 0 }],
  }),
  certification: createCredentialDraft({
    templateId: 'np-aanpcb',
    name: 'Family NP certification',
    licenseNumber: 'F05240001',
    board: 'American Academy of Nurse Practitioners Certification Board',
    cycleStart: '2024-06-01',
    cycleEnd: '2029-05-31',
    requiredHours: 100,
    categoryMinimums: [
      { category: 'pharmacology', hours: 25 },
      { category: 'general', hours: 0 },
    ],
  }),
  texas: createCredentialDraft({
    ...texasCredential,
    templateId: 'rn-tx',
    verifyUrl: NURSYS_URL,
    cycleStart: '2025-09-01',
    cycleEnd: '2027-08-31',
  }),
};

export interface SampleActivity extends Partial<ActivityDraft> {
  credentialKeys: (keyof typeof SAMPLE_CREDENTIALS)[];
  /** A file in dev/certificates. */
  fileName?: string;
}

export const SAMPLE_ACTIVITIES: SampleActivity[] = [
  {
    title: 'Negative-Pressure Wound Therapy at the Bedside',
    provider: 'Marlowe Fenwright Wound Institute',
    hours: 2,
    completedOn: '2026-12-15',
    credentialKeys: ['florida', 'certification', 'texas'],
    fileName: 'photo-nursing-ceu-with-hours.jpg',
  },
  {
    title: 'Insulin Titration Update',
    provider: 'Harbor Health',
    hours: 6,
    completedOn: '2026-12-01',
    category: 'pharmacology',
    credentialKeys: ['florida', 'certification', 'texas'],
  },
  {
    title: 'Florida Laws and Rules',
    provider: 'Gulf Coast CE',
    hours: 2,
    completedOn: '2026-11-02',
    category: 'laws-rules',
    credentialKeys: ['florida'],
  },
  {
    title: 'Team Handoffs From ICU to Ward',
    provider: 'Caldermoor Health Sciences Center',
    hours: 1.5,
    completedOn: '2026-11-17',
    credentialKeys: ['florida', 'certification', 'texas'],
    fileName: 'joint-accreditation-three-professions.pdf',
  },
  {
    title: 'Safer Opioid Prescribing for Chronic Pain',
    provider: 'Thornquist Institute for Medical Education',
    hours: 3,
    completedOn: '2026-10-21',
    category: 'opioids-pain',
    credentialKeys: ['certification', 'texas'],
    fileName: 'cme-owner-password.pdf',
  },
  {
    title: 'Early Recognition of Sepsis on the Medical-Surgical Unit',
    provider: 'Larkhollow Nursing Institute',
    hours: 2.5,
    completedOn: '2026-03-12',
    credentialKeys: ['florida', 'certification', 'texas'],
    fileName: 'nursing-ancc-contact-hours.pdf',
  },
  {
    title: 'Recognizing and Responding to Human Trafficking',
    provider: 'Candlewren Health Education',
    hours: 2,
    completedOn: '2025-12-16',
    category: 'human-trafficking',
    credentialKeys: ['florida', 'texas'],
    fileName: 'nursing-partial-text-layer.pdf',
  },
  {
    title: 'Heart Failure Update for the Generalist',
    provider: 'Verrindale School of Medicine',
    hours: 4.25,
    completedOn: '2025-10-18',
    credentialKeys: ['certification', 'texas'],
    fileName: 'cme-maximum-and-claimed.pdf',
  },
  {
    title: 'Primary Care Spring Conference',
    provider: 'Lakeside University',
    hours: 22,
    completedOn: '2025-04-12',
    categorySplit: [{ category: 'pharmacology', hours: 7.5 }],
    notes: 'Three days in person. The pharmacology track was on Saturday.',
    credentialKeys: ['certification'],
  },
  {
    title: 'Women’s Health Review',
    provider: 'Lakeside University',
    hours: 20,
    completedOn: '2024-10-05',
    categorySplit: [{ category: 'pharmacology', hours: 4.5 }],
    credentialKeys: ['certification'],
  },
];
