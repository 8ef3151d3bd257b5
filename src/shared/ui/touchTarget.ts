import { Platform } from 'react-native';

export const MIN_TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;

export const PRESSED_OPACITY = 0.7;

export const DISABLED_OPACITY = 0.45;
