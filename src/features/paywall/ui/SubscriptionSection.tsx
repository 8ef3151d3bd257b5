import { Platform } from 'react-native';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Badge } from '@/shared/ui/Badge';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Section } from '@/shared/ui/Section';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { openPaywall } from '../lib/openPaywall';
import { describeFreeUsage, describePlan } from '../lib/paywallText';
import { restoreWithToast } from '../lib/restoreWithToast';
import { useOwnedPlan } from '../lib/useOwnedPlan';
import { useRecordCounts } from '../lib/useRecordCounts';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function FreePlanRow() {
  const { activityCount, credentialCount } = useRecordCounts();
  return (
    <ListRow
      icon="star"
      title="Free plan"
      subtitle={describeFreeUsage(credentialCount, activityCount)}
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
            onPress={() => linkOpener.openUrl(SUBSCRIPTIONS_URL).catch(showErrorToast)}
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
