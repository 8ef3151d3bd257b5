import { formatCount } from '@/shared/lib/formatCount';
import { Button } from '@/shared/ui/Button';

import type { ImportPlan } from '../lib/planImport';
import { useImportActivities } from '../lib/useImportActivities';

interface ImportButtonProps {
  /** Null while a column is unmapped or a question is unanswered. */
  plan: ImportPlan | null;
  hasUnmappedField: boolean;
}

function getImportLabel({ plan, hasUnmappedField }: ImportButtonProps): string {
  if (plan === null) {
    return hasUnmappedField ? 'Choose the columns above' : 'Answer above to continue';
  }
  return plan.activities.length === 0
    ? 'Nothing new to import'
    : `Import ${formatCount(plan.activities.length, 'activity', 'activities')}`;
}

export function ImportButton(props: ImportButtonProps) {
  const importActivities = useImportActivities();
  const activities = props.plan?.activities ?? [];

  return (
    <Button
      label={getImportLabel(props)}
      isDisabled={activities.length === 0}
      onPress={() => importActivities(activities)}
    />
  );
}
