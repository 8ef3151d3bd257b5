import type { CalendarDate } from '@/shared/lib/calendarDate';

import type { CategoryHours } from '../category/model';

/** In display order. `keywords` are what people type for the profession besides its template names. */
export const PROFESSIONS = {
  'registered-nurse': { name: 'Registered nurses', keywords: 'nursing' },
  'practical-nurse': { name: 'Practical and vocational nurses', keywords: 'nursing lpn lvn' },
  'nurse-practitioner': {
    name: 'Nurse practitioners',
    keywords: 'nurse nursing practitioner np aprn arnp fnp',
  },
  'nursing-assistant': { name: 'Nursing assistants', keywords: 'nurse nursing aide cna' },
  physician: { name: 'Physicians', keywords: 'doctor medical medicine cme' },
  'physician-assistant': { name: 'Physician assistants', keywords: 'associate cme' },
  pharmacist: { name: 'Pharmacists', keywords: 'pharmacy pharmd rph' },
  'physical-therapist': { name: 'Physical therapists', keywords: 'therapy dpt' },
  therapist: { name: 'Therapists and counselors', keywords: 'therapy counseling' },
  ems: { name: 'Emergency medical services', keywords: 'ems nremt' },
  attorney: { name: 'Attorneys', keywords: 'lawyer law legal bar mcle' },
  accountant: { name: 'Accountants', keywords: 'accounting tax cpe' },
  teacher: { name: 'Teachers', keywords: 'teaching educator' },
  certification: { name: 'Certifications and cards', keywords: '' },
};

export type Profession = keyof typeof PROFESSIONS;

/** One entry of templates.json. */
export interface TemplateRecord {
  id: string;
  name: string;
  profession: Profession;
  board: string;
  region: null | string;
  cycleMonths: number;
  requiredHours: number;
  /** The board's word for an hour, such as "contact hours". */
  unit: string;
  categoryMinimums: CategoryHours[];
  annualMinimumHours: null | number;
  /** Rules that the app does not count. */
  otherRules: string;
  verifyUrl: null | string;
  /** Where `requiredHours` came from: the board's site, another publisher, or no consulted source. */
  evidence: 'board' | 'recalled' | 'secondary';
  sourceUrl: null | string;
  compiledOn: CalendarDate;
}

export interface Template extends TemplateRecord {
  sourceNote: string;
}
