import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import {
  type CandidateFilter,
  describeCandidateSummary,
  selectCandidateSummary,
} from '../lib/couldCount';
import { useTotalsOfCredential } from '../lib/useCredentialTotals';
import { CouldCountSheet } from './CouldCountSheet';

/** Renders nothing without candidates, and one muted line when they would reduce no deficit. */
export function CouldCountOffer(props: CandidateFilter) {
  // The summary scans every activity, so after a change it follows the rest of the screen.
  const { activityIds, credential, cycle } = useDeferredValue(props);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const credentialTotals = useTotalsOfCredential(credential.id, { isDeferred: true });
  const shortCycles = (credentialTotals?.cycleTotals ?? [])
    .filter((totals) => totals.deficitHours > 0)
    .map((totals) => totals.cycle);
  const summary = useRecordQuery(
    (database) => selectCandidateSummary(database, { activityIds, credential, cycle }, shortCycles),
    { isDeferred: true },
  );

  if (summary === null) {
    return null;
  }

  const isProminent = summary.canReduceDeficit;
  const title = `${describeCandidateSummary(summary)} could count`;

  return (
    <>
      <Card
        tone={isProminent ? 'accent' : undefined}
        accessibilityLabel={`${title} toward ${credential.name}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <View style={styles.text}>
          <Text
            variant={isProminent ? 'bodyStrong' : 'callout'}
            tone={isProminent ? 'primary' : 'secondary'}
          >
            {title}
          </Text>
          {(isProminent || activityIds) && (
            <Text variant="caption" tone="secondary">
              {`The dates fit ${credential.name}.`}
            </Text>
          )}
        </View>
        <Icon name="chevronRight" size={16} tone={isProminent ? 'accent' : 'secondary'} />
      </Card>
      {isSheetOpen && (
        <CouldCountSheet
          credential={credential}
          activityIds={activityIds}
          cycle={cycle}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md + theme.spacing.xxs,
  },
  text: { flex: 1, gap: theme.spacing.xxs },
}));
