import type { Credential, Cycle } from '@/entities/credential/model';
import { saveCycle } from '@/entities/credential/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { FormNote } from '@/shared/ui/fields/FormNote';

import { getCycleNeighbors } from '../../lib/cycles';
import { returnToDetail } from '../../lib/returnToDetail';
import { CycleForm } from './CycleForm';

interface PastCycleFormProps {
  title: string;
  credential: Credential;
  cycle: Cycle;
}

export function PastCycleForm({ credential, cycle, title }: PastCycleFormProps) {
  const { store } = useRuntime();
  const { id, name } = credential;
  const { cycleIndex } = cycle;

  return (
    <CycleForm
      title={title}
      submitLabel="Save cycle"
      initialRules={cycle}
      neighbors={getCycleNeighbors(credential, cycleIndex)}
      onSave={(rules) => {
        store.write((transaction) => saveCycle(transaction, id, { ...rules, cycleIndex }));
        return () => returnToDetail(id, cycleIndex);
      }}
    >
      <FormNote
        text={`Enter the dates and rules that ${name} had in this cycle. Its other cycles don’t change.`}
      />
    </CycleForm>
  );
}
