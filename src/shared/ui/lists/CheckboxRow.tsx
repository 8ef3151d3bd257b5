import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';
import { SelectionIndicator } from './SelectionIndicator';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function CheckboxRow({
  accessibilityLabel,
  isChecked,
  isDisabled,
  onChange,
  ...contentProps
}: CheckboxRowProps) {
  return (
    <RowFrame
      role="checkbox"
      isChecked={isChecked}
      isDisabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(!isChecked)}
    >
      <SelectionIndicator shape="checkbox" isChecked={isChecked} />
      <RowContent {...contentProps} />
    </RowFrame>
  );
}
