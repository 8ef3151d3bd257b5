import { useState } from 'react';

import type { Tier } from '@/entities/entitlement/model';
import { type Cadence, CADENCES } from '@/entities/reminderSetting/model';
import { openPaywall } from '@/features/paywall/lib/openPaywall';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { OptionSheet } from '@/shared/ui/sheets/OptionSheet';

import { canUseCadence } from '../lib/cadence';

const CADENCE_TEXTS: Record<Cadence, { label: string; description: string }> = {
  weekly: { label: 'Weekly', description: 'Every Monday' },
  biweekly: { label: 'Every 2 weeks', description: 'Every other Monday' },
  monthly: { label: 'Monthly', description: 'On the 1st' },
};

interface CadenceRowProps {
  cadence: Cadence;
  tier: Tier;
  onChange: (cadence: Cadence) => void;
}

export function CadenceRow({ cadence, onChange, tier }: CadenceRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = CADENCES.map((value) => {
    const { description, label } = CADENCE_TEXTS[value];
    return {
      value,
      label,
      description: canUseCadence(tier, value) ? description : `${description} · Perennial Pro`,
    };
  });

  return (
    <>
      <ListRow
        title="How often"
        value={CADENCE_TEXTS[cadence].label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="When you’re behind pace"
        isVisible={isSheetVisible}
        options={options}
        value={cadence}
        onSelect={(value) =>
          canUseCadence(tier, value) ? onChange(value) : openPaywall('customCadence')
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
