import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Offer } from '@/shared/services/billing';
import { RadioRow } from '@/shared/ui/lists/RadioRow';
import { Text } from '@/shared/ui/Text';

import { describeOffer, PLAN_NAMES } from '../lib/paywallText';

interface PlanOptionProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ offer, isSelected, onSelect }: PlanOptionProps) {
  return (
    <View style={styles.card(isSelected)}>
      <RadioRow
        title={PLAN_NAMES[offer.kind]}
        subtitle={describeOffer(offer)}
        trailing={<Text variant="bodyStrong">{offer.displayPrice}</Text>}
        isEmphasized
        isSelected={isSelected}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isSelected: boolean) => ({
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: theme.radii.card,
    borderColor: isSelected ? theme.colors.accent : theme.colors.card,
    backgroundColor: theme.colors.card,
  }),
}));
