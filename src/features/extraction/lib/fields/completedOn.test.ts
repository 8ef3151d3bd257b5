import { describe, expect, it } from 'vitest';

import { createTextLines, extractFromRows, summarizeField } from '@dev/testing/pageContent';

const extractDate = (text: string) =>
  summarizeField(extractFromRows(['# Certificate', ...text.split('\n')]).completedOn);

describe('a completion date that passes', () => {
  it.each([
    'March 4, 2026',
    'MAR. 4 2026',
    'March 4th, 2026',
    'Wednesday, 04th March 2026',
    '4 march, 2026',
    '\nMar 4, 2026 at 02:14AM UTC',
    'Given this 4th day of March, 2026',
    'this fourth day of March, 2026',
    '2026-03-04',
    '2026-03-04T23:30:00Z',
    '04-Mar-26',
    '04MAR2026',
    'Date (DD/MM/YYYY): 04/03/2026',
    'Date: 3/4/26\nApproved by the Ohio Board of Nursing',
    'Date: 03-04-2026\n12 Elm Street, Tulsa, OK 74103',
    'Date: 04.03.2026\nValid until: 31.03.2027',
    'March 2–4, 2026',
    'March 3 & 4, 2026',
    '2-4 March 2026',
    'February 27 - March 4, 2026',
    'from 02/27/2026 to 03/04/2026',
    'Start date: March 1, 2026\nEnd date: March 4, 2026',
    'Completed: March 4, 2026\nExpires: March 4, 2025',
    'Issued: April 9, 2026\nDate of activity: March 4, 2026',
    'Issue date\tRenew by\n+March 4, 2026\tMarch 31, 2026',
    'March 4, 2026\tJune 1, 2026\n+Date of completion\tApproval expires',
    'Completed on\n+March 4, 2026\nValid through\n+March 4, 2028',
    'March 4, 2026\n+Date completed\nJune 9, 2026\n+Date printed',
    'Released: January 1, 2026 Completed: March 4, 2026',
    'Date of birth: May 5, 1980\nMarch 4, 2026',
    'Course version 02/10/2026\nCompletion date: March 4, 2026',
    'Activity available January 1, 2026 - December 31, 2027\nCompleted March 4, 2026',
    'April 2, 2026\nThis confirms that on March 4, 2026 you completed our workshop.',
    'Spring Forum 2026\nDate completed\tMarch 4',
    'March 4, 2026\nProvider approval period: 05/12/2024 – 05/12/2027',
    'Exam submitted: 03/04/26\nActivity expires: 01/15/27',
    '# Myofascial Release\nMarch 4, 2026',
    'CTLE Date(s): March 4, 2026\nDate: March 9, 2026',
    'Aired and attended March 4, 2026',
    'March 4, 2026\nCourse created on May 4, 2024',
    'March 4, 2026\nLicense date: May 4, 2015',
    'Attended March 4, 2026\nEvaluation completed March 9, 2026',
    'Status: Passed\nDate: March 4, 2026',
    'UAN 0998-0000-25-011-H03-P\nMarch 4, 2026',
  ])('reads %j as 2026-03-04', (text) => {
    expect(extractDate(text)).toEqual({ value: '2026-03-04', reason: null });
  });

  it('accepts today', () => {
    expect(extractDate('January 10, 2027')).toEqual({ value: '2027-01-10', reason: null });
  });
});

describe('a completion date that needs review', () => {
  it.each([
    ['Completed: January 11, 2027', null, 'The date is in the future'],
    ['Completed: January 11, 2027\nIssued: May 1, 2026', null, 'The date is in the future'],
    ['Completed: February 30, 2026', null, 'No completion date found'],
    ['Academic year 2025-2026', null, 'No completion date found'],
    ['Completed: March 2026', null, 'No completion date found'],
    ['Expiration date: March 4, 2026', null, 'No completion date found'],
    ['Date: 03/04/2026', '2026-03-04', 'Day and month could be swapped'],
    [
      'Date: 03/04/2026\nAmerican Nurses Association\nTraining programme',
      '2026-03-04',
      'Day and month could be swapped',
    ],
    ['March 4, 2026\nJune 9, 2026', '2026-03-04', 'Shows several dates'],
    [
      'July 1, 2026 - June 30, 2027\nIssued October 13, 2026',
      '2026-10-13',
      'Shows a date range, not your completion date',
    ],
    [
      'Completion date: Octo\nIssued: November 2, 2026',
      '2026-11-02',
      'The completion date is hard to read',
    ],
    ['© 2026 Alder\nCompleted: March 4', null, 'No completion date found'],
    ['Certificate reprinted: August 13, 2026', null, 'No completion date found'],
    ['Start date: March 4, 2026', '2026-03-04', 'This may be the start date'],
    ['Completed: March 4, 2006', '2006-03-04', 'This date is unusually old'],
    [
      'Registration confirmation\nDate: March 4, 2026',
      '2026-03-04',
      'This may not be a certificate',
    ],
    ['Status: No show\nDate: March 4, 2026', '2026-03-04', 'Says the course isn’t complete'],
    ['Sign-In Sheet\nDate: March 4, 2026', '2026-03-04', 'This may not be a certificate'],
    ['for presenting\nMarch 4, 2026', '2026-03-04', 'This may not be credit for attending'],
    ['Account verified on March 4, 2026', '2026-03-04', 'This may not be the completion date'],
    ['Status: In progress\nDate: March 4, 2026', '2026-03-04', 'Says the course isn’t complete'],
  ])('reads %j as %j: %s', (text, value, reason) => {
    expect(extractDate(text)).toEqual({ value, reason });
  });
});

describe('the source of a missing date', () => {
  it.each(['Completion date: Octobe', 'Date:', 'Course date', 'Completed: May 4, 2099'])(
    'is the line %j',
    (row) => {
      const rows = ['# Certificate', row, 'Contact hours: 2'];
      expect(extractFromRows(rows).completedOn).toMatchObject({
        value: null,
        source: { pageIndex: 0, box: { y: createTextLines(rows)[1]!.box.y } },
      });
    },
  );

  it('is null without a label', () => {
    expect(extractFromRows(['# Certificate', 'Contact hours: 2']).completedOn.source).toBeNull();
  });
});
