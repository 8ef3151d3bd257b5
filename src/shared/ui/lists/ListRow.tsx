import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { type PressHandler, useExclusivePress } from '../useExclusivePress';
import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';

export interface ListRowProps extends RowContentProps {
  /** While a returned promise is pending, the row shows a spinner and ignores presses. */
  onPress?: PressHandler;
  /** A chevron by default on a pressable, non-destructive row; `null` shows none. */
  accessory?: IconName | null;
  isDisabled?: boolean;
  minHeight?: number;
  /** Replaces the row's text as the name of a pressable row. */
  accessibilityLabel?: string;
}

export function ListRow({
  accessibilityLabel,
  accessory,
  isDisabled,
  minHeight,
  onPress,
  ...contentProps
}: ListRowProps) {
  const { handlePress, isPending } = useExclusivePress(onPress);
  const defaultAccessory = onPress && !contentProps.isDestructive ? 'chevronRight' : null;
  const accessoryIcon = accessory === undefined ? defaultAccessory : accessory;

  return (
    <RowFrame
      onPress={onPress && handlePress}
      isDisabled={isDisabled}
      minHeight={minHeight}
      accessibilityLabel={accessibilityLabel}
    >
      <RowContent {...contentProps} />
      {isPending && <Spinner />}
      {!isPending && accessoryIcon && <Icon name={accessoryIcon} size={16} tone="secondary" />}
    </RowFrame>
  );
}
