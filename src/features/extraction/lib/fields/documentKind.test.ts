import { describe, expect, it } from 'vitest';

import {
  createLayerContent,
  createTextLines,
  extractFromContent,
  extractFromRows,
} from '@dev/testing/pageContent';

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
    'You have earned two contact hours.',
    'Certificate ID: 7c41e09b',
    'This certifies that Jordan Reyes attended.\nReminder: keep this page for four years.',
  ])('proves completion with %j', (text) => {
    expect(extractFromRows([...COURSE_ROWS, ...text.split('\n')]).completedOn.reason).toBeNull();
  });

  it.each([
    'Attendee: Jordan Reyes',
    'Completion: 40%',
    'Thank you for attending.',
    'Unit 1\tCompleted',
    '# Attendance Record',
    'Everyone who attended has been awarded a certificate.',
    '# Download Certificate',
    '# Certificate Program in Wound Care',
    'I certify that this course relates to my position.',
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

  it.each([
    '# Tuition Reimbursement',
    '# Gift Certificate',
    '# Scholarship Award',
    '# SAMPLE',
    'From: Alder Vale <ce@aldervale.example>',
    'This certificate was issued in error.',
    'We have therefore withdrawn it.',
  ])('may be no certificate, despite its heading, with %j', (row) => {
    const rows = [row, '# Certificate of Completion', ...COURSE_ROWS];

    expect(extractFromRows(rows).completedOn.reason).toBe('This may not be a certificate');
  });

  it('may be no certificate under a diagonal watermark', () => {
    const lines = createTextLines(['# Certificate of Completion', ...COURSE_ROWS]);
    const box = { x: 0.2, y: 0.2, width: 0.5, height: 0.6 };
    const content = createLayerContent([...lines, { text: 'SAMPLE', confidence: 1, box }]);

    expect(extractFromContent(content).completedOn.reason).toBe('This may not be a certificate');
  });

  it('is incomplete when the credit waits for a further step', () => {
    expect(getDateReason('Answer the survey so that we can issue your credit.')).toBe(
      'Says the course isn’t complete',
    );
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
    const rows = [...COURSE_ROWS, '# Completion record', ...text.split('\n')];

    expect(extractFromRows(rows).completedOn.reason).toBe(expectedReason);
  });

  it.each([
    'participated as a faculty member',
    'is authorized to teach this course',
    'completed volunteer service',
  ])('may be no credit for attending when the holder %s', (predicate) => {
    expect(getDateReason(`This certifies that Jordan Reyes ${predicate}.`)).toBe(
      'This may not be credit for attending',
    );
  });
});

describe('a certificate', () => {
  it.each([
    ['This certifies that\n__________\nattended the course.', 'Your name may be missing'],
    ['This certifies that\n[Participant Name]\nattended the course.', 'Your name may be missing'],
    ['Participant name:', 'Your name may be missing'],
    ['This certifies that\nJordan Reyes\nattended the course.', null],
  ])('with the holder %j has the reason %j', (text, expectedReason) => {
    const courseRows = ['Course: Wound Care Basics', 'Date: May 4, 2026', 'Contact hours: 2'];
    const rows = ['# Certificate of Completion', ...courseRows, ...text.split('\n')];

    expect(extractFromRows(rows).completedOn.reason).toBe(expectedReason);
  });
});
