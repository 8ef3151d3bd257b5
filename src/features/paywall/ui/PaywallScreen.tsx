import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { OfferKind } from '@/shared/services/billing';
import { Banner } from '@/shared/ui/Banner';
import { BusyOverlay } from '@/shared/ui/BusyOverlay';
import { Button } from '@/shared/ui/Button';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Spinner } from '@/shared/ui/Spinner';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

import { describeBillingTerms, getPaywallMessage, getPurchaseLabel } from '../lib/paywallText';
import { restoreWithToast } from '../lib/restoreWithToast';
import { useCloseOnPlanChange } from '../lib/useCloseOnPlanChange';
import { useOffers } from '../lib/useOffers';
import { useOwnedPlan } from '../lib/useOwnedPlan';
import { usePurchase } from '../lib/usePurchase';
import { LegalLinks } from './LegalLinks';
import { PlanOption } from './PlanOption';
import { ProIntroduction } from './ProIntroduction';

export function PaywallScreen() {
  const { trigger } = useLocalSearchParams<{ trigger?: string }>();
  const runtime = useRuntime();
  const ownedKind = useOwnedPlan()?.kind ?? null;
  const { status, offers: storeOffers, reloadOffers } = useOffers();
  const { isPending, startPurchase } = usePurchase();
  const [selectedKind, setSelectedKind] = useState<null | OfferKind>(null);
  const [isRestoring, setIsRestoring] = useState(false);
  useCloseOnPlanChange(ownedKind, isRestoring);

  const offers = storeOffers.filter((offer) => offer.kind !== ownedKind);
  const selectedOffer = offers.find((offer) => offer.kind === selectedKind) ?? offers[0];

  async function restorePurchases() {
    setIsRestoring(true);
    await restoreWithToast(runtime);
    setIsRestoring(false);
  }

  return (
    <StackScreen
      leading="close"
      trailing={
        <TextButton
          label="Restore"
          accessibilityLabel="Restore purchases"
          onPress={restorePurchases}
        />
      }
      footer={
        selectedOffer && (
          <Button
            label={getPurchaseLabel(selectedOffer)}
            isDisabled={isPending}
            onPress={() => startPurchase(selectedOffer.kind)}
          />
        )
      }
    >
      {isPending && (
        <Banner
          tone="warning"
          icon="clock"
          title="Waiting for approval"
          message="Pro turns on by itself when the store confirms your payment. You don’t need to buy again."
        />
      )}
      {status === 'failed' ? (
        <StateView
          illustration="offline"
          title="The store can’t be reached"
          message="Check your connection to see the plans. Everything else in Perennial works offline."
          primaryAction={{ label: 'Try again', onPress: reloadOffers }}
        />
      ) : (
        <ProIntroduction message={getPaywallMessage(trigger, ownedKind)} />
      )}
      {status === 'loading' && (
        <View style={styles.loading}>
          <Spinner size="large" accessibilityLabel="Loading plans" />
        </View>
      )}
      {selectedOffer && (
        <>
          <View role="radiogroup" aria-label="Plan" style={styles.plans}>
            {offers.map((offer) => (
              <PlanOption
                key={offer.kind}
                offer={offer}
                isSelected={offer === selectedOffer}
                onSelect={() => setSelectedKind(offer.kind)}
              />
            ))}
          </View>
          {ownedKind !== null && selectedOffer.kind === 'lifetime' && (
            <Banner
              tone="warning"
              message="Buying Lifetime doesn’t cancel your subscription. Cancel it in the store afterward."
            />
          )}
          <Text variant="caption" tone="secondary" align="center">
            {describeBillingTerms(selectedOffer)}
          </Text>
          <LegalLinks />
        </>
      )}
      <BusyOverlay isVisible={isRestoring} message="Restoring purchases" />
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  loading: { paddingVertical: theme.spacing.xxl },
  plans: { gap: theme.spacing.sm },
}));
