import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { SelectionIndicator } from './SelectionIndicator';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...contentProps }: CheckboxRowProps) {
  return (
    <RowFrame role="checkbox" isChecked={isChecked} onPress={() => onChange(!isChecked)}>
      <SelectionIndicator shape="checkbox" isChecked={isChecked} />
      <RowContent {...contentProps} />
    </RowFrame>
  );
}
