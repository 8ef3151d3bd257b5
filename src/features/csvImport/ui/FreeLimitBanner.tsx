import { countAddableRecords, FREE_RECORD_LIMITS } from '@/entities/entitlement/lib/tier';
import { useTier } from '@/entities/entitlement/lib/useTier';
import { Banner } from '@/shared/ui/Banner';

import type { PlannedActivity } from '../lib/planImport';
import { useImportActivities } from '../lib/useImportActivities';

interface FreeLimitBannerProps {
  /** Newest first. */
  activities: PlannedActivity[];
  storedActivityCount: number;
}

export function FreeLimitBanner({ activities, storedActivityCount }: FreeLimitBannerProps) {
  const importActivities = useImportActivities();
  const addableCount = countAddableRecords(useTier(), 'activity', storedActivityCount);
  if (addableCount >= activities.length) {
    return null;
  }
  const partialImport = {
    label: `Import the newest ${addableCount} for free`,
    onPress: () => importActivities(activities.slice(0, addableCount)),
  };

  return (
    <Banner
      tone="accent"
      icon="lock"
      message={`The free plan holds ${FREE_RECORD_LIMITS.activity} CE records, so importing the whole file needs Pro.`}
      action={addableCount > 0 ? partialImport : undefined}
    />
  );
}
