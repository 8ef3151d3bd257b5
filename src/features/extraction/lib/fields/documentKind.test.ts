import { describe, expect, it } from 'vitest';

import { extractFromRows } from '@dev/testing/pageContent';

const COURSE_ROWS = [
  '# Alder Vale Institute',
  'Name: Jordan Reyes',
  'Course: Wound Care Basics',
  'Date: May 4, 2026',
  'Contact hours: 2',
  'Format: Online',
];

const getDateReason = (row: string) => extractFromRows([...COURSE_ROWS, row]).completedOn.reason;

describe('a page with a course, a date and hours', () => {
  it.each([
    '# Completion record',
    '# CE Attendance Slip',
    'This letter confirms your participation in the course.',
    'Thank you for attending.',
    'Jordan Reyes has completed the course.\nReminder: keep this page for four years.',
  ])('proves completion with %j', (text) => {
    expect(extractFromRows([...COURSE_ROWS, ...text.split('\n')]).completedOn.reason).toBeNull();
  });

  it.each([
    'Attendee: Jordan Reyes',
    'Completion: 40%',
    'Rate how well each objective was achieved.',
    'Credit is awarded to learners who pass the test.',
    '# Requirements for Successful Completion',
    '# Certificate of Approval',
    'Participants must have attended the entire program.',
    'Certificate of attendance included with tuition.',
    'Attach your certificate of completion and proof of payment.',
    'You were unable to attend, so no credit was awarded.',
  ])('proves no completion with %j', (row) => {
    expect(getDateReason(row)).toBe('This may not be a certificate');
  });

  it('is incomplete when it asks for another attempt at a test', () => {
    expect(getDateReason('You earned 60%. Please try again.')).toBe(
      'Says the course isn’t complete',
    );
  });

  it.each([
    ['Your score\t62%\nMinimum score\t70%', 'Says the course isn’t complete'],
    ['Passing score: 80%\nYou scored 79.5%', 'Says the course isn’t complete'],
    ['Attempts remaining\t2', 'Says the course isn’t complete'],
    ['Passing score: 80%\nScore: 80%', null],
    ['Score: 65%', null],
  ])('with the test result %j has the reason %j', (text, expectedReason) => {
    const rows = [...COURSE_ROWS, 'Jordan Reyes has completed the course.', ...text.split('\n')];

    expect(extractFromRows(rows).completedOn.reason).toBe(expectedReason);
  });

  it('may be no credit for attending when the holder was faculty', () => {
    expect(getDateReason('Jordan Reyes participated as a faculty member.')).toBe(
      'This may not be credit for attending',
    );
  });
});
