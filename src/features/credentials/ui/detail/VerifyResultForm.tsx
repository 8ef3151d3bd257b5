import type { VerifyResult } from '@/entities/credential/model';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/Columns';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import type { PressHandler } from '@/shared/ui/useExclusivePress';

interface VerifyResultFormProps {
  licenseNumber: null | string;
  onSelect: (result: VerifyResult) => void;
  onReopen: PressHandler;
  onEditUrl: () => void;
}

export function VerifyResultForm({
  licenseNumber,
  onEditUrl,
  onReopen,
  onSelect,
}: VerifyResultFormProps) {
  return (
    <>
      <Columns>
        <Button label="Active" icon="check" onPress={() => onSelect('active')} />
        <Button
          label="Problem"
          icon="warning"
          variant="danger"
          onPress={() => onSelect('problem')}
        />
      </Columns>
      <ActionList>
        <ListRow
          icon="externalLink"
          title="Open the lookup page again"
          subtitle={licenseNumber ? `${licenseNumber} is copied, ready to paste` : undefined}
          onPress={onReopen}
        />
        <ListRow icon="link" title="Change the lookup address" onPress={onEditUrl} />
      </ActionList>
    </>
  );
}
