import { describe, expect, it } from 'vitest';

import { extractFromOcrRows, extractFromRows, summarizeField } from '@dev/testing/pageContent';

const extractFromText = (text: string) => extractFromRows(['# Certificate', ...text.split('\n')]);

describe('hours that pass', () => {
  it.each([
    ['Contact hours: 2.5', 2.5],
    ['2 contact hours\nPassing score 80 points', 2],
    ['2 contact hours\nYour total this year: 18 hours', 2],
    ['2 contact hours\n9:00 AM - 11:15 AM with a 15-minute break', 2],
    ['Contact Hour(s) 2.5', 2.5],
    ['Number of contact hours awarded = .75', 0.75],
    ['CE hours: 1,5', 1.5],
    ['Credits earned\t3', 3],
    ['Date\tCPE credits\tLocation\n+# May 4, 2026\t# 4.5\tOnline', 4.5],
    ['# 7.0\n+Clock hours', 7],
    ['and is awarded 1 1/2 contact hours', 1.5],
    ['and is awarded 1½ CE credits', 1.5],
    ['has earned one and one-half hours of credit', 1.5],
    ['has earned two (2) contact hours', 2],
    ['has earned twenty-four professional development hours', 24],
    ['completed an eight-hour course', 8],
    ['Length: 1 hour 23 minutes', 1.38],
    ['1h 5m', 1.08],
    ['Duration: 90 minutes', 1.5],
    ['Course length: 1:30', 1.5],
    ['is awarded 4.25 AMA PRA Category 1 Credit(s)™', 4.25],
    ['AMA PRA Category 1 Credits™: 2', 2],
    ['has earned 8.0 AOA Category 1-A credits', 8],
    ['1.5 Category A+ credits', 1.5],
    ['1.0 LU|HSW', 1],
    ['12 PDUs', 12],
    ['Professional Development Units (PDUs): 6', 6],
    ['1.5 contact hours (0.15 CEUs)', 1.5],
    ['2 CEUs (2 contact hours)', 2],
    ['0.2 CEUs = 2 contact hours', 2],
    ['0.3 CEU\nAccredited by IACET', 3],
    ['CEUs awarded: 0.6\nOne CEU equals ten contact hours.', 6],
    ['3 CEUs\n1 CEU = 1 contact hour', 3],
    ['CEU/CPE credits: 3', 3],
    ['Designated for a maximum of 7.5 credits.\nCredits claimed: 4', 4],
    ['Approved for up to 12 hours. The learner earned 9.5 hours.', 9.5],
    ['Hours available\tHours earned\n+12.0\t9.0', 9],
    ['is awarded 2 CME credits and 2 MOC points', 2],
    ['This course is approved for 2 contact hours.', 2],
    ['CPE credits: 2\nCredits are granted based on a 50-minute hour.', 2],
    ['2.0 CPE credits\n1 credit = 50 minutes of instruction', 2],
    ['Duration: 100 minutes\nCPE credits: 2', 2],
    ['Contact hours: 2\nKeep this certificate for 4 years. Credit posts within 48 hours.', 2],
    ['Contact hours: 2\nCounts toward the 24 hours required for renewal.', 2],
    ['Provider No. 12 Contact hours: 3', 3],
    ['Score: 90% Credits: 1', 1],
    ['CPE level\t2\nCPEUs awarded\t1.5', 1.5],
    ['Held 9:00 AM - 4:30 PM\n6 contact hours', 6],
    ['Course: The First 24 Hours After Stroke\nContact hours: 1', 1],
    ['General credits: 2.0\nEthics credits: 0.0', 2],
    ['☐ 1.0 contact hour\n☒ 2.0 contact hours', 2],
    ['Category A Credits:\t2.75', 2.75],
    ['Alder CE Online\n+(800) 555-0142\nis awarded 3 contact hours', 3],
    ['You earned 1.5 hours.\n\n\nUp next: Sand Tray Basics (3 CE hours)', 1.5],
    ['Hours: 2\n\n\nRecommended for you\nStroke Scales\n+1.0 contact hour', 2],
    ['attended 4.5 of the 6 contact hours', 4.5],
    ['Lecture hours: 4\nLab hours: 4\nTotal hours: 8', 8],
    ['Minutes attended: 104\nCPE earned: 2', 2],
    ['has completed\tthree (3)\tclassroom hours', 3],
    ['6 hours were added. 120 hours are required in each period.', 6],
    ['Session\tHours\nKeynote\t1.5\nPanel\t1.5\nTotal hours earned: 3', 3],
    ['1.2 IACET CEUs', 12],
    ['Credit Category\tCredits\n+A+\t1.50', 1.5],
    ['Hours: 0.25', 0.25],
    ['Hours: 100', 100],
  ])('reads %j as %d', (text, value) => {
    expect(summarizeField(extractFromText(text).hours)).toEqual({ value, reason: null });
  });
});

describe('hours that need review', () => {
  it.each([
    ['for a maximum of 12.0 AMA PRA Category 1 Credits', 12, 'Lists a maximum, not your hours'],
    [
      'Up to 6 CME credits and 6 contact hours\nCredits claimed: ______',
      6,
      'Lists a maximum, not your hours',
    ],
    ['This activity was designated for 5 credits.', 5, 'Lists the course’s hours, not yours'],
    [
      'Approved for 5 credits. Claim only the credit that you earned.',
      5,
      'Check the hours you claimed',
    ],
    ['1.5 CEUs', null, 'CEUs could mean 1.5 or 15 hours'],
    ['6 CEUs\nAccepted by AOTA', null, 'CEUs could mean 6 or 60 hours'],
    ['The conference offers 14.5 contact hours.', 14.5, 'Check the hours you claimed'],
    ['Approved for 6 credits.\nCredits I actually earned: ____', 6, 'Check the hours you claimed'],
    ['Eligible for 3 credits.\nI am entitled to claim ____', 3, 'Check the hours you claimed'],
    ['0.0\tEthics\n1.5\tSkills', 1.5, 'Lists one credit type and no total'],
    ['0.4 CEUs', 4, 'Check how many hours a CEU is'],
    ['State\tCredits\nTexas\t1.0\nOhio\t1.2', 1, 'Lists different amounts of credit'],
    ['Physicians: 2.0 credits\nNurses: 2.4 contact hours', 2, 'Lists different amounts of credit'],
    ['Credits: 3\nCourse length: 4 hr 10 m', 3, 'Credit and course length differ'],
    ['Learning time: 2.00 - 2.50 h', 2, 'Lists a range of hours'],
    ['A 3-hour non-credit course', 3, 'Says it carries no credit'],
    ['3 semester credits', null, 'Lists academic credit, not hours'],
    ['Credit hours: 3 (graduate semester)', 3, 'Lists academic credit, not hours'],
    ['13.5 contact hours\nMark the days you attended.', 13.5, 'Check the hours you claimed'],
    ['Duration: 1.5 hours\nThis is a promotional program.', 1.5, 'Says it carries no credit'],
    ['Day 1: 6 hours\nDay 2: 6 hours', 12, 'Added up from several lines'],
    [
      'Total 60-minute hours: 1.5\nTotal 50-minute hours: 1.8',
      1.5,
      'Lists different amounts of credit',
    ],
    ['20 points', 20, 'Lists points, not hours'],
    ['Hours: 120', null, 'Hours must be from 0.25 to 100'],
    ['Hours: 0.2', null, 'Hours must be from 0.25 to 100'],
    ['A 3-day course, 8:00 AM to 4:30 PM', null, 'No hours found'],
    ['Standards 1.5 and 3.2', null, 'No hours found'],
  ])('reads %j as %j: %s', (text, value, reason) => {
    expect(summarizeField(extractFromText(text).hours)).toEqual({ value, reason });
  });

  it.each([
    [['Contact hours: 15'], 'Check for a missed decimal point'],
    [['I certify that I am claiming\t7.5 credits'], 'Check the hours you claimed'],
  ])('distrusts the OCR result %j', (rows, reason) => {
    expect(extractFromOcrRows(rows, 1).hours.reason).toBe(reason);
  });
});

describe('a split across topics', () => {
  it.each([
    ['6.0 total credits, 1.5 ethics', 6, 'ethics', 1.5],
    ['6.0 CLE hours, including 1.5 hours of legal ethics', 6, 'ethics', 1.5],
    ['3 contact hours, of which 1.25 are pharmacology', 3, 'pharmacology', 1.25],
    ['3 contact hours, 1.25 of which is pharmacology', 3, 'pharmacology', 1.25],
    ['2.0 contact hours (0.5 Rx)', 2, 'pharmacology', 0.5],
    ['Total hours: 4\nEthics: 1', 4, 'ethics', 1],
    ['General: 4.5 hours\nEthics: 1.5 hours', 6, 'ethics', 1.5],
    ['2.0 general credits and 1.0 ethics credit', 3, 'ethics', 1],
    ['5.0 general credits including 1.0 ethics credit', 5, 'ethics', 1],
    ['Type\tHours\nGeneral\t4.50\nLegal Ethics\t1.50\nTotal\t6.00', 6, 'ethics', 1.5],
    ['General\tEthics\tTotal credits\n+2.0\t1.0\t3.0', 3, 'ethics', 1],
  ])('reads %j as %d hours with a part in %s', (text, totalHours, category, hours) => {
    expect(extractFromText(text)).toMatchObject({
      hours: { value: totalHours },
      category: { value: 'general', reason: 'Hours are split across topics' },
      categorySplit: [{ category, hours }],
    });
  });

  it('counts a part once when a sentence repeats its table cell', () => {
    const text =
      'Date completed\tTotal contact hours\tPharmacology hours included\n+01/22/2026\t3.0\t1.25\nThis activity is approved for 3.0 contact hours, which includes 1.25 hours of pharmacology.';
    expect(extractFromText(text).categorySplit).toEqual([
      { category: 'pharmacology', hours: 1.25 },
    ]);
  });

  it('adds up the rows of one component', () => {
    const text =
      'Topic\tComponent\tHours\nAirway\tNational\t1.5\nTrauma\tNational\t1.5\nProtocols\tLocal\t2\nTotal\t\t5';
    expect(extractFromText(text).categorySplit).toEqual([
      { category: 'ems-national', hours: 3 },
      { category: 'ems-local', hours: 2 },
    ]);
  });

  it('proposes no parts that exceed the total', () => {
    expect(extractFromText('Total hours: 2\nEthics hours: 3')).toMatchObject({
      category: { reason: 'Hours are split across topics' },
      categorySplit: [],
    });
  });
});
