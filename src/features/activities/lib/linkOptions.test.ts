import { beforeEach, describe, expect, it } from 'vitest';

import { getNextCycleDates } from '@/entities/credential/lib/cycleDates';
import { selectCredentials } from '@/entities/credential/lib/queries';
import { renewCredential, setArchived } from '@/entities/credential/service';
import { loadCredentialTotals } from '@/entities/progress/service';
import { createActivityDraft, createLinks, floridaCredential } from '@dev/testing/factories';
import { addSampleActivities, createTestRuntime, type TestRuntime } from '@dev/testing/testRuntime';

import { type ActivityFormValues, createFormValues, excludeUnlinkedMatches } from './formValues';
import { getLinkOptions } from './linkOptions';

let runtime: TestRuntime;
let ids: ReturnType<typeof addSampleActivities>;

beforeEach(async () => {
  runtime = await createTestRuntime();
  ids = addSampleActivities(runtime);
});

function describeOptions(
  overrides: Partial<ActivityFormValues>,
  context: { activityId?: string; initialLinkIds?: string[] } = {},
) {
  const values = { ...createFormValues(createActivityDraft()), ...overrides };
  return getLinkOptions(values, {
    totalsList: loadCredentialTotals(runtime),
    initialLinkIds: [],
    ...context,
  }).map(({ credential, effect, isChecked, note }) =>
    [isChecked ? '[x]' : '[ ]', credential.name, effect, note].filter(Boolean).join(' '),
  );
}

describe('getLinkOptions', () => {
  it('checks a match and only suggests a credential whose dates fit', () => {
    expect(describeOptions({})).toEqual(['[x] Texas RN 3 → 6 h', '[ ] Florida RN Dates fit']);
  });

  it('follows the date and the category', () => {
    expect(describeOptions({ completedOn: '2025-06-01', category: 'laws-rules' })).toEqual([
      '[x] Florida RN 4 → 7 h',
      '[ ] Texas RN Outside the cycle',
    ]);
  });

  it('keeps the user’s choices', () => {
    const linkChoices = { [ids.floridaId]: false, [ids.texasId]: true };
    expect(
      describeOptions({ completedOn: '2025-06-01', category: 'laws-rules', linkChoices }),
    ).toEqual(['[ ] Florida RN Dates fit', '[x] Texas RN Outside the cycle, so it won’t count']);
  });

  it('does not count the edited activity twice', () => {
    expect(describeOptions({ hours: '5' }, { activityId: ids.activityIds[0] })[0]).toBe(
      '[x] Texas RN 0 → 5 h',
    );
  });

  it('adds to the previous cycle after a renewal', () => {
    const rules = { ...floridaCredential, ...getNextCycleDates(floridaCredential) };
    runtime.store.write((transaction) => renewCredential(transaction, ids.floridaId, rules));
    expect(describeOptions({ category: 'laws-rules' })[0]).toBe(
      '[x] Florida RN 4 → 7 h Previous cycle, to Apr 30, 2027',
    );
  });

  it('lists an archived credential only when it is already linked', () => {
    runtime.store.write((transaction) => setArchived(transaction, ids.texasId, true));
    expect(describeOptions({})).toHaveLength(1);
    expect(describeOptions({}, { initialLinkIds: [ids.texasId] })).toHaveLength(2);
  });
});

describe('excludeUnlinkedMatches', () => {
  it('keeps a stored activity’s links and missing links', () => {
    const values = createFormValues(createActivityDraft({ links: createLinks(ids.floridaId) }));
    expect(
      excludeUnlinkedMatches(values, selectCredentials(runtime.store.database)).linkChoices,
    ).toEqual({
      [ids.floridaId]: true,
      [ids.texasId]: false,
    });
  });
});
