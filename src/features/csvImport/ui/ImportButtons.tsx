import { countAddableRecords } from '@/entities/entitlement/lib/tier';
import { useTier } from '@/entities/entitlement/lib/useTier';
import { formatCount } from '@/shared/lib/formatCount';
import { Button } from '@/shared/ui/Button';

import type { ImportPlan } from '../lib/planImport';
import { useImportActivities } from '../lib/useImportActivities';

interface ImportButtonsProps {
  /** Null while a column is unmapped or a question is unanswered. */
  plan: ImportPlan | null;
  hasUnmappedField: boolean;
  storedActivityCount: number;
}

function getImportLabel({ plan, hasUnmappedField }: ImportButtonsProps): string {
  if (plan === null) {
    return hasUnmappedField ? 'Choose the columns above' : 'Answer above to continue';
  }
  return plan.activities.length === 0
    ? 'Nothing new to import'
    : `Import ${formatCount(plan.activities.length, 'activity', 'activities')}`;
}

export function ImportButtons(props: ImportButtonsProps) {
  const importActivities = useImportActivities();
  const activities = props.plan?.activities ?? [];
  const addableCount = countAddableRecords(useTier(), 'activity', props.storedActivityCount);

  return (
    <>
      <Button
        label={getImportLabel(props)}
        isDisabled={activities.length === 0}
        onPress={() => importActivities(activities)}
      />
      {addableCount > 0 && addableCount < activities.length && (
        <Button
          variant="plain"
          label={`Import the newest ${addableCount} for free`}
          onPress={() => importActivities(activities.slice(0, addableCount))}
        />
      )}
    </>
  );
}
