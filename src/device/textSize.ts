import { Dimensions, PixelRatio } from 'react-native';

import type { TextSize } from '@/shared/services/textSize';

export const deviceTextSize: TextSize = {
  getFontScale: () => PixelRatio.getFontScale(),
  subscribeToChanges(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
