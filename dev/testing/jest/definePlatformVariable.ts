import { Platform } from 'react-native';

// Babel inlines EXPO_OS, so the modules that jest.config.js leaves untransformed need the variable.
Object.assign(process.env, { EXPO_OS: Platform.OS });
