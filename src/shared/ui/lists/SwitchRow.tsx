import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { RowContent, type RowContentProps } from './RowContent';
import { RowFrame } from './RowFrame';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  accessibilityLabel?: string;
}

export function SwitchRow({ accessibilityLabel, isOn, onChange, ...contentProps }: SwitchRowProps) {
  const { colors } = useUnistyles().theme;
  return (
    <RowFrame>
      <RowContent {...contentProps} />
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={accessibilityLabel ?? contentProps.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={12}
        thumbColor={colors.paper}
        // On iOS, Switch defaults to `flex-start`.
        style={{ alignSelf: 'center' }}
        trackColor={{ false: colors.outline, true: colors.accent }}
      />
    </RowFrame>
  );
}
