import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { SelectionIndicator } from './SelectionIndicator';

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function RadioRow({
  accessibilityLabel,
  isSelected,
  isDisabled,
  onSelect,
  ...contentProps
}: RadioRowProps) {
  return (
    <RowFrame
      role="radio"
      isChecked={isSelected}
      isDisabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      onPress={onSelect}
    >
      <SelectionIndicator shape="radio" isChecked={isSelected} />
      <RowContent {...contentProps} />
    </RowFrame>
  );
}
