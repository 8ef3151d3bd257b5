import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { SelectionIndicator } from './SelectionIndicator';

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...contentProps }: RadioRowProps) {
  return (
    <RowFrame role="radio" isChecked={isSelected} onPress={onSelect}>
      <SelectionIndicator shape="radio" isChecked={isSelected} />
      <RowContent {...contentProps} />
    </RowFrame>
  );
}
