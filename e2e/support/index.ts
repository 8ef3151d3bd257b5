export * from './app';
export * from './captureScreen';
export * from './devMenu';
export * from './locators';
export * from './test';
