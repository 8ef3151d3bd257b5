import { Platform } from 'react-native';

import { countActivities } from '@/entities/activity/lib/queries';
import { countCredentials } from '@/entities/credential/lib/queries';
import { FREE_RECORD_LIMITS } from '@/entities/entitlement/lib/tier';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Badge } from '@/shared/ui/Badge';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';

import { openPaywall, reportSaveError } from '../lib/openPaywall';
import { describePlan } from '../lib/paywallText';
import { restoreWithToast } from '../lib/restoreWithToast';
import { useOwnedPlan } from '../lib/useOwnedPlan';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function FreePlanRow() {
  const credentialCount = useRecordQuery(countCredentials);
  const activityCount = useRecordQuery(countActivities);
  return (
    <ListRow
      icon="star"
      title="Free plan"
      subtitle={`${credentialCount} of ${FREE_RECORD_LIMITS.credential} licenses · ${activityCount} of ${FREE_RECORD_LIMITS.activity} CE records`}
      trailing={<Badge label="Get Pro" tone="accent" />}
      accessory={null}
      onPress={() => openPaywall()}
    />
  );
}

export function SubscriptionSection() {
  const runtime = useRuntime();
  const { clock, linkOpener } = runtime.services;
  const ownedPlan = useOwnedPlan();
  const isSubscriber = ownedPlan !== null && ownedPlan.kind !== 'lifetime';

  return (
    <Section title="Subscription">
      <ActionList>
        {ownedPlan === null ? (
          <FreePlanRow />
        ) : (
          <ListRow
            icon="star"
            title="Perennial Pro"
            subtitle={describePlan(ownedPlan, clock.getTimeMs())}
            onPress={isSubscriber ? () => openPaywall() : undefined}
          />
        )}
        {isSubscriber && (
          <ListRow
            icon="settings"
            title="Manage subscription"
            accessory="externalLink"
            onPress={() => linkOpener.openUrl(SUBSCRIPTIONS_URL).catch(reportSaveError)}
          />
        )}
        <ListRow
          icon="refresh"
          title="Restore purchases"
          accessory={null}
          onPress={() => restoreWithToast(runtime)}
        />
      </ActionList>
    </Section>
  );
}
