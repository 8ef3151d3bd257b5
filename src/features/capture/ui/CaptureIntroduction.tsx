import { useWindowDimensions } from 'react-native';

import { StateView } from '@/shared/ui/StateView';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

const MIN_WINDOW_HEIGHTS = { compact: 660, regular: 840 };

/** Shrinks or disappears, so that it never pushes the sources off the screen. */
export function CaptureIntroduction() {
  const { height } = useWindowDimensions();
  if (useIsLargeText() || height < MIN_WINDOW_HEIGHTS.compact) {
    return null;
  }
  return (
    <StateView
      isCompact={height < MIN_WINDOW_HEIGHTS.regular}
      illustration="reading"
      title="Add a certificate"
      message="We read it right on your phone. Choose several, and the clear ones file themselves."
    />
  );
}
