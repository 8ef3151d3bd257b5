/** A key of `BUILT_IN_CATEGORY_NAMES`, or `custom:<name>` for a category that the user added. */
export type CategoryId = string;

export interface CategoryHours {
  category: CategoryId;
  hours: number;
}

export const GENERAL_CATEGORY: CategoryId = 'general';

export const BUILT_IN_CATEGORY_NAMES: Readonly<Record<CategoryId, string>> = {
  general: 'General',
  'accounting-auditing': 'Accounting and auditing',
  'cerp-a': 'CERP category A',
  'cerp-b': 'CERP category B',
  'cerp-c': 'CERP category C',
  'child-abuse': 'Child abuse',
  clinical: 'Clinical',
  compounding: 'Compounding',
  'cultural-competency': 'Cultural competency',
  'ems-individual': 'EMS individual',
  'ems-local': 'EMS local or state',
  'ems-national': 'EMS national',
  'end-of-life': 'End-of-life care',
  ethics: 'Ethics',
  'human-trafficking': 'Human trafficking',
  'implicit-bias': 'Implicit bias',
  'laws-rules': 'Laws and rules',
  'life-support': 'Life support',
  'medical-errors': 'Medical errors',
  'opioids-pain': 'Opioids and pain',
  pharmacology: 'Pharmacology',
  'pmi-business-acumen': 'Business acumen',
  'pmi-power-skills': 'Power skills',
  'pmi-ways-of-working': 'Ways of working',
  professionalism: 'Professionalism',
  'public-health': 'Public health',
  'sexual-harassment': 'Sexual harassment',
  'special-education': 'Special education',
  'substance-use': 'Substance use',
  technology: 'Technology',
  wellness: 'Wellness',
};
