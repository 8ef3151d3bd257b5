import { describe, expect, it } from 'vitest';

import { extractFromRows, summarizeField } from '@dev/testing/pageContent';

const BODY = [
  '## Certificate',
  '# Jordan Reyes, RN',
  'has completed',
  '# Wound Care Basics',
  'Hours: 2',
  'May 4, 2026',
  'Score: 90%',
  'Format: Online',
];

function extractProvider(header: string, footer: string, knownProviders: string[] = []) {
  const rows = [...header.split('\n'), ...BODY, ...footer.split('\n')];
  return summarizeField(extractFromRows(rows, { knownProviders }).provider);
}

describe('a provider that passes', () => {
  it.each([
    ['# Alder Vale Institute', ''],
    ['# Alder Vale\n+# Institute', ''],
    ['# Alder Vale\n+Institute', ''],
    ['# Alder Vale Institute\n+Office of Continuing Education', ''],
    ['Alder Vale Institute\n+12 Elm Street, Tulsa, OK', ''],
    ['Alder Vale Institute | 12 Elm Street', ''],
    ['', 'Provider: Alder Vale Institute'],
    ['', 'CE Provider: Alder Vale Institute (#50-1234)'],
    ['', 'Sponsor name\tAlder Vale Institute, 12 Elm Street'],
    ['', 'Presented by\n+Alder Vale Institute'],
    ['', 'This course was offered by the Alder Vale Institute in Tulsa.'],
    ['', 'Method: Live\nLevel: Basic\nAlder Vale Institute\n+Tulsa, Oklahoma'],
    ['', 'Alder Vale Institute is an ANCC-accredited provider.'],
    ['', 'Alder Vale Institute, provider #9914, is approved to offer continuing education.'],
    [
      '',
      'In support of improving patient care, Alder Vale Institute is jointly accredited by the ACCME.',
    ],
    [
      '# Birch Medical Communications',
      'The Alder Vale Institute designates this activity for credit.',
    ],
    ['', 'Social workers: Alder Vale Institute is an approved provider.'],
    ['# Alder Vale Institute', 'Presented by: Dana Whit, RN'],
    ['# Alder Vale Institute', 'Provider name: Jordan Reyes, Paramedic'],
    ['# Alder Vale Institute', 'Provider number: 4471'],
    ['# Alder Vale Institute', 'Approved by the Birch State Nurses Association'],
    ['# Alder Vale Institute', 'Lunch sponsored by Birch Medical Group'],
    ['Venue: Birch College\n# Alder Vale Institute', 'Employer\tBirch Health System'],
    ['# American Nurses Credentialing Center\tAlder Vale Institute', ''],
    ['', 'Issued by the Education Department of Alder Vale Institute.'],
    ['# Alder Vale Institute\n+# Public Finance Spring Forum', ''],
    ['From: Alder Vale Institute <ce@alder.example>', ''],
    ['', 'Alder Vale Institute\nFlorida Provider #50-4471'],
    ['# Alder Vale Institute', 'Provider name: Shay Donnelly\nLevel: AEMT'],
    ['# Alder Vale Institute\n+Office of Teaching and Learning', ''],
    ['# Alder Vale Institute\tFlorida CLE', ''],
    [
      '',
      'Level: Basic\nMethod: Live\nAlder Vale Institute\nNAADAC Approved Education Provider #2044',
    ],
    ['ALDER VALE INSTITUTE', 'Alder Vale Institute is approved by the board.'],
  ])('reads the header %j and the footer %j', (header, footer) => {
    expect(extractProvider(header, footer)).toEqual({
      value: 'Alder Vale Institute',
      reason: null,
    });
  });

  it('accepts a one-word logo when the page names no other organization', () => {
    expect(extractProvider('# Larkspire', '')).toEqual({ value: 'Larkspire', reason: null });
  });

  it('accepts a logo that a web address repeats', () => {
    expect(extractProvider('# Larkly', 'Verify at larkly.com/verify')).toEqual({
      value: 'Larkly',
      reason: null,
    });
  });

  it('accepts a logo that the copyright notice repeats', () => {
    expect(extractProvider('# Larkly', '© 2026 Larkly')).toEqual({ value: 'Larkly', reason: null });
  });

  it.each([
    ['', 'This webinar was hosted by TeachHarbor.', 'TeachHarbor'],
    ['', 'Alder Seminars, Inc. is an approved provider.', 'Alder Seminars, Inc'],
    ['Region 21 Education Service Center', '', 'Region 21 Education Service Center'],
  ])('reads the header %j and the footer %j as %j', (header, footer, value) => {
    expect(extractProvider(header, footer)).toEqual({ value, reason: null });
  });

  it('accepts a logo that names a well-known provider', () => {
    expect(extractProvider('# medscape', '')).toEqual({ value: 'Medscape', reason: null });
  });

  it('accepts a provider that the user has confirmed, in the user’s spelling', () => {
    expect(extractProvider('# LARKLY', '', ['Larkly'])).toEqual({ value: 'Larkly', reason: null });
  });

  it('ignores a confirmed provider that appears as the employer', () => {
    expect(
      extractProvider('# Alder Institute', 'Employer: Birch Health', ['Birch Health']).value,
    ).toBe('Alder Institute');
  });
});

describe('a provider that needs review', () => {
  it.each([
    'Alan Frost\n+Frost Consulting Group',
    'Speaker\n+Professor of Nursing\n+Birch University',
    'Birch University\n+Student Union Ballroom',
    'With thanks to\nBirch Group',
    'In partnership with\nBirch Foundation',
  ])('does not accept the footer %j', (footer) => {
    expect(extractProvider('', `Level: Basic\nMethod: Live\n${footer}`).reason).not.toBeNull();
  });

  it.each(['# Leadership Essentials', '# Nursing Excellence Forum', '# California'])(
    'does not accept the header %j',
    (header) => {
      expect(extractProvider(header, '').reason).not.toBeNull();
    },
  );

  it.each([
    ['# Larkly', '', 'Larkly', 'Named only in a logo'],
    ['# Alder Institute\tBirch College', '', 'Alder Institute', 'Names several organizations'],
    ['', 'Presented by: Dana Whit', 'Dana Whit', 'This may be the speaker, not the provider'],
    [
      '',
      'Provider: Dana Whit\nDana Whit, Agent',
      'Dana Whit',
      'This may be the speaker, not the provider',
    ],
    ['', 'Birch Memorial Hospital', 'Birch Memorial Hospital', 'This may be a venue or employer'],
    ['AOTA Approved\n+Provider', '', null, 'No provider found'],
    [
      '',
      'in accordance with the curriculum of the Alder Council.',
      'Alder Council',
      'This may not be the provider',
    ],
    ['', 'Approved by the Ohio Board of Nursing', null, 'No provider found'],
  ])('reads the header %j and the footer %j as %j: %s', (header, footer, value, reason) => {
    expect(extractProvider(header, footer)).toEqual({ value, reason });
  });
});
