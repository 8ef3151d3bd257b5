import '@expo/metro-runtime';

import '@/unistyles';

// Precedes the import of Expo Router, which reads the URL when its module is evaluated.
import './launch/urlLaunchOptions';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import type { DevEnvironment } from './launch/devEnvironment';
import { simulateFailure } from './launch/simulateFailure';
import { urlLaunchOptions } from './launch/urlLaunchOptions';

const startEnvironment: () => Promise<DevEnvironment> =
  Platform.OS === 'web'
    ? require('./browser/startBrowserEnvironment').startBrowserEnvironment
    : require('./phone/startPhoneEnvironment').startPhoneEnvironment;

const environmentPromise = startEnvironment().then((environment) => {
  simulateFailure(environment.services, urlLaunchOptions.failure);
  return environment;
});

function DevApp() {
  const { overlay, services } = use(environmentPromise);

  return (
    <>
      <App services={services} />
      {overlay}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
