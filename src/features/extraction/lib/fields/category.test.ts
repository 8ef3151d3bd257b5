import { describe, expect, it } from 'vitest';

import { extractFromRows, summarizeField } from '@dev/testing/pageContent';

const extractCategory = (title: string, text: string) =>
  extractFromRows(['# Certificate', `Course: ${title}`, ...text.split('\n')]).category;

describe('category', () => {
  it('needs review when the title names a topic that has no hours', () => {
    expect(extractCategory('Ethics at Trial', 'Total hours: 2\nEthics hours: 0').reason).toBe(
      'The title and the credit type differ',
    );
  });

  it('is general at 0.9 on a page without a topic', () => {
    expect(extractCategory('Wound Care', 'Hours: 2')).toMatchObject({
      value: 'general',
      score: 0.9,
    });
  });

  it.each([
    ['Ethics in Rural Practice', '', 'ethics'],
    ['Florida Laws and Rules', '', 'laws-rules'],
    ['Preventing Medication Errors', '', 'medical-errors'],
    ['Treating Opioid Use Disorder', '', 'substance-use'],
    ['Annual Update', '2.0 ethics credits', 'ethics'],
    ['Annual Update', '2.0 hours of pharmacology', 'pharmacology'],
    ['Annual Update', 'CLE credit: 1.0 (Elimination of Bias)', 'implicit-bias'],
    ['Annual Update', '4 CPE credits in Auditing', 'accounting-auditing'],
    ['Annual Update', 'Field of study\tRegulatory Ethics', 'ethics'],
    ['Annual Update', 'Field of study: Taxes', 'general'],
    ['Annual Update', '1.0 contact hour, all of which is pharmacology', 'pharmacology'],
    ['Annual Update', 'Category A\n+Synergy CERP', 'cerp-a'],
    ['Annual Update', '1.5 ARRT Category A credits', 'general'],
    ['Annual Update', 'Total hours: 2\nEthics hours: 0', 'general'],
    ['Annual Update', '2 total credits. Of these, 0 qualify as hours of ethics.', 'general'],
    ['Annual Update', '2 contact hours (Law)', 'laws-rules'],
    ['Annual Update', 'Credit type: ☒ General ☐ Ethics', 'general'],
    ['Annual Update', 'NCCP component: Local/State', 'ems-local'],
    ['Annual Update', 'Talent Triangle: Ways of Working', 'pmi-ways-of-working'],
    ['Annual Update', 'Synergy CERP Category B', 'cerp-b'],
    ['Annual Update', 'UAN 0998-0000-25-011-H05-P', 'medical-errors'],
    [
      'Annual Update',
      'This course meets the state’s human trafficking requirement.',
      'human-trafficking',
    ],
    ['Annual Update', 'This course does not meet the ethics requirement.', 'general'],
    ['Annual Update', 'Objective: act ethically and use technology well.', 'general'],
    ['Employment Law Update', 'Provider: Center for Ethics\n2 hours', 'general'],
  ])('of %j with %j passes as %s', (title, text, value) => {
    expect(summarizeField(extractCategory(title, text))).toEqual({ value, reason: null });
  });

  it.each([
    ['Annual Update', 'Credit type\tGeneral\tEthics', 'general', 'May count toward a topic'],
    ['Annual Update', '2 hours, including ethics', 'general', 'May count toward a topic'],
    ['Conflicts of Interest', '', 'ethics', 'Guessed from the title'],
    ['Ethics at the End of Life', '', 'ethics', 'Names more than one topic'],
    ['Ethics in Mergers', '1.0 general credit', 'general', 'The title and the credit type differ'],
  ])('of %j with %j is %s for review: %s', (title, text, value, reason) => {
    expect(summarizeField(extractCategory(title, text))).toEqual({ value, reason });
  });
});
