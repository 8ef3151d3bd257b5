import { describe, expect, it } from 'vitest';

import { extractFromRows, summarizeField } from '@dev/testing/pageContent';

const HEADER = ['## Certificate of Completion', 'This certifies that', '## Jordan Reyes'];
const FOOTER = ['Contact hours: 2', 'Date: May 4, 2026', 'Keep this record for four years.'];

const extractTitle = (text: string) =>
  summarizeField(extractFromRows([...HEADER, ...text.split('\n'), ...FOOTER]).title);

describe('a title that passes', () => {
  it.each([
    'Course title: Wound Care in the Home',
    'Name of Program\tWound Care in the Home',
    'COURSE\n+# Wound Care in the Home',
    '# Wound Care in the Home\n+Activity title',
    'Topic: Wound Care in the Home',
    'Curso / Course\n+# Wound Care in the Home',
    'What: Wound Care in the Home',
    'in\n# Wound Care in the Home\n\n\n## Spring Skills Day',
    'CTLE Activity Title: Wound Care in the Home',
    'Program\t: Wound Care in the Home',
    '3. Program: Wound Care in the Home (20-1104821)',
    '### Nice work!\n## Wound Care in the Home',
    'for six hours of instruction in\n# Wound Care in the Home',
    'Course: Wound Care in the Home\n+Stage: Basic',
    'B. TITLE OF PROGRAM\n+Wound Care in the Home',
    '## Wound Care in the Home\nTopic: Patient Safety',
    'Workshop: Wound Care in the Home\n+Meeting date: Thursday, May 7, 2026',
    'attended, in its entirety, Wound Care in the Home, a workshop.',
    'Course: Wound Care in the Home\nModule\tDate\nDressings\t01/13/2026\nInfection\t01/14/2026\nPain\t01/15/2026',
    'Item Name\tWound Care in the Home',
    'Activity\tRef\tType\tCredit\n+Wound Care in the Home\tH07\tLive\t2',
    'Event: Spring Conference\nSession title: Wound Care in the Home',
    'Course: Wound Care in the Home Course ID: 4471',
    'has successfully completed\n# Wound Care in the Home',
    'has successfully completed\nWound Care in the Home',
    'HAS COMPLETED THE PROGRAM\n# Wound Care in the Home',
    'Has Successfully Completed the Online Course\n# Wound Care in the Home',
    'has participated in the enduring material titled\n# Wound Care in\n+# the Home',
    'is awarded 2 contact hours for\n# Wound Care in the Home',
    'has completed 2 hours of continuing education in\n# Wound Care in the Home',
    'for attending the following webinar:\n# “Wound Care in the Home”',
    'has completed\n# NUR-214: Wound Care in the Home',
    'has completed\n# Wound Care in the Home (Course #4471)',
    'has completed\n# Wound Care in the Home - 2 Hours',
    'has completed\nWound Care in the Home\n+on May 4, 2026',
    'has completed\n# Wound Care in the Home\n+Presented by Dana Whit, RN',
    'completed the workshop “Wound Care in the Home,” held in Tulsa.',
    'completed the course Wound Care in the Home on May 4, 2026.',
    'attended Wound Care in the Home, a live webinar, and earned credit.',
    'participated in the live CME activity titled Wound Care in the Home and is awarded credit.',
    'completed Wound Care in the Home offered by Alder Institute.',
    '# Wound Care in the Home',
    'has met the objectives of\nWound Care in the Home',
    'Wound Care in the Home\n+UAN 0412-0000-26-014-H01-P',
    'Title of CE: Wound Care in the Home',
  ])('reads %j', (text) => {
    expect(extractTitle(text)).toEqual({ value: 'Wound Care in the Home', reason: null });
  });

  it.each([
    'COVID-19 and the Kidney',
    '2026 Federal Tax Update',
    'The First 24 Hours After Stroke',
    'Sepsis: Recognition, Treatment and Follow-Up',
    'Clinical Documentation for the Emergency Department',
    '12-Lead ECG Basics',
    'Course Design for Adult Learners',
    'eDiscovery in Small Cases',
  ])('keeps %j whole', (title) => {
    expect(extractTitle(`has completed\n# ${title}`)).toEqual({ value: title, reason: null });
  });
});

it('joins a title that ends in a colon with its smaller subtitle', () => {
  expect(extractTitle('has completed\n## Wound Care:\n+# The First Week').value).toBe(
    'Wound Care: The First Week',
  );
});

it('reads a quotation in the sentence about the holder, after any verb', () => {
  const rows = ['This certifies that Jordan Reyes sat for “Wound Care Basics” on May 4, 2026.'];
  expect(summarizeField(extractFromRows(rows).title)).toEqual({
    value: 'Wound Care Basics',
    reason: null,
  });
});

it('reads a title on the second line of a sentence that starts with the provider', () => {
  const rows = [
    'Alder Medical College certifies that Jordan Reyes has participated in the live activity titled',
    '+Wound Care in the Home on May 4, 2026 and is awarded 1 credit.',
  ];
  expect(summarizeField(extractFromRows(rows).title)).toEqual({
    value: 'Wound Care in the Home',
    reason: null,
  });
});

it('takes the second line of a heading for no label', () => {
  const rows = ['### CERTIFICATE', 'OF COMPLETION', '## Jordan Reyes', '# Wound Care Basics'];
  expect(extractFromRows([...rows, ...FOOTER]).title.value).toBe('Wound Care Basics');
});

describe('a title that needs review', () => {
  it.each([
    '## Proof of Study',
    '## Alan Frost',
    '## Denver, Colorado',
    'Title: Staff Nurse II',
    'is a member in good standing of\nSigma Theta Honors',
    'has completed\nWound Care Basics\nFall Prevention Basics',
    'has completed\n# Part 1 of 3',
    'studied under the direction of\nAlan Robert Frost',
    'has completed\n# Wound Care\nand\n# Fall Prevention',
  ])('does not accept %j', (text) => {
    expect(extractTitle(text).reason).not.toBeNull();
  });

  it.each([
    ['Course: Wound Care\nCourse: Fall Prevention', 'Wound Care', 'Shows more than one title'],
    [
      'has completed\n# Grand Rounds Series\n+## Wound Care',
      'Wound Care',
      'Shows more than one title',
    ],
    [
      'has completed\n## Wound Care\n## Fall Prevention',
      'Wound Care',
      'The title may continue on the next line',
    ],
    [
      'attended Wound Care at Alder Hall on May 4, 2026.',
      'Wound Care at Alder Hall',
      'Check where the title ends',
    ],
    [
      '## Wound Care Basics\n## Spring Skills Day\nScore: 90%\nOnline',
      'Wound Care Basics',
      'This may not be the course title',
    ],
    [
      'has completed the following courses\nWound Care\nFall Prevention',
      null,
      'Lists several courses',
    ],
    [
      'Course\tDate\nWound Care\t01/13/2026\nFalls\t02/13/2026\nSepsis\t03/13/2026',
      null,
      'Lists several courses',
    ],
    ['has met all requirements.', null, 'No title found'],
    ['## Dana Whit\n+Dana Whit, Director', null, 'No title found'],
    [
      'Session\tLevel\n+Wound Care\tBasic\nFall Prevention\tBasic',
      'Wound Care',
      'Shows more than one title',
    ],
  ])('reads %j as %j: %s', (text, value, reason) => {
    expect(extractTitle(text)).toEqual({ value, reason });
  });
});
