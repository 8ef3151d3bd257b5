import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getNextCycleDates } from '@/entities/credential/lib/cycleDates';
import { addDays } from '@/shared/lib/calendarDate';
import { sumHours } from '@/shared/lib/hours';
import { createCredentialDraft } from '@dev/testing/factories';
import { createCredit, toCredential } from '@dev/testing/progressFactories';

import { STATUSES } from '../model';
import { getCredentialTotals } from './cycleTotals';
import { getActiveProgressList, getProgress, getUniqueHours } from './progress';

const OPTIONS = { seed: 20270110, numRuns: 500 };

const dateArbitrary = fc
  .integer({ min: 0, max: 1500 })
  .map((dayCount) => addDays('2025-01-01', dayCount));
const hoursArbitrary = fc.integer({ min: 25, max: 2000 }).map((hundredths) => hundredths / 100);

const creditArbitrary = fc
  .tuple(
    hoursArbitrary,
    hoursArbitrary,
    dateArbitrary,
    fc.constantFrom('general', 'ethics'),
    fc.boolean(),
  )
  .map(([hours, creditedHours, completedOn, category, isSplit]) =>
    createCredit(hours, completedOn, {
      creditedHours,
      category,
      categorySplit: isSplit ? [{ category: 'pharmacology', hours: 0.25 }] : [],
    }),
  );
const creditsArbitrary = fc.array(creditArbitrary, { maxLength: 12 });

const draftArbitrary = fc
  .record({
    cycleStart: dateArbitrary,
    cycleDays: fc.integer({ min: 1, max: 1100 }),
    requiredHours: fc.integer({ min: 4, max: 40 }),
    categoryMinimums: fc.subarray([
      { category: 'ethics', hours: 2 },
      { category: 'pharmacology', hours: 0.5 },
    ]),
    annualMinimumHours: fc.constantFrom(null, 1),
    carriedInHours: fc.constantFrom(null, 3),
  })
  .map(({ cycleDays, ...rules }) =>
    createCredentialDraft({ ...rules, cycleEnd: addDays(rules.cycleStart, cycleDays) }),
  );

describe('progress invariants', () => {
  it('the total never counts an activity twice', () => {
    fc.assert(
      fc.property(
        fc.array(draftArbitrary, { maxLength: 4 }),
        creditsArbitrary,
        dateArbitrary,
        (drafts, credits, today) => {
          const totalsList = drafts.map((draft) =>
            getCredentialTotals(toCredential(draft), credits),
          );
          const countedCredits = credits.filter(({ completedOn }) =>
            drafts.some(
              (draft) => draft.cycleStart <= completedOn && completedOn <= draft.cycleEnd,
            ),
          );

          expect(getUniqueHours(getActiveProgressList(totalsList, today))).toBe(
            sumHours(countedCredits.map(({ hours }) => hours)),
          );
        },
      ),
      OPTIONS,
    );
  });

  it('adding hours never worsens the status', () => {
    fc.assert(
      fc.property(
        draftArbitrary,
        fc.boolean(),
        creditsArbitrary,
        creditArbitrary,
        dateArbitrary,
        (draft, isRenewed, credits, addedCredit, today) => {
          const credential = isRenewed
            ? toCredential(draft, getNextCycleDates(draft))
            : toCredential(draft);
          const getStatusRank = (linkedCredits) =>
            STATUSES.indexOf(
              getProgress(getCredentialTotals(credential, linkedCredits), today).status,
            );

          expect(getStatusRank([...credits, addedCredit])).toBeGreaterThanOrEqual(
            getStatusRank(credits),
          );
        },
      ),
      OPTIONS,
    );
  });

  it('renewing keeps the old cycle whole and leaves no day between the cycles', () => {
    fc.assert(
      fc.property(draftArbitrary, creditsArbitrary, (draft, credits) => {
        const nextDates = getNextCycleDates(draft);
        const [totalsBefore] = getCredentialTotals(toCredential(draft), credits).cycleTotals;
        const [oldTotals, newTotals] = getCredentialTotals(
          toCredential(draft, nextDates),
          credits,
        ).cycleTotals;
        const spannedCredits = credits.filter(
          ({ completedOn }) => draft.cycleStart <= completedOn && completedOn <= nextDates.cycleEnd,
        );

        expect(oldTotals).toEqual(totalsBefore);
        expect(oldTotals.credits.length + newTotals.credits.length).toBe(spannedCredits.length);
      }),
      OPTIONS,
    );
  });

  it('category hours add up to the credited hours', () => {
    fc.assert(
      fc.property(draftArbitrary, creditsArbitrary, (draft, credits) => {
        const [totals] = getCredentialTotals(
          toCredential({ ...draft, carriedInHours: null }),
          credits,
        ).cycleTotals;

        expect(sumHours(totals.categories.map(({ earnedHours }) => earnedHours))).toBe(
          totals.earnedHours,
        );
      }),
      OPTIONS,
    );
  });
});
