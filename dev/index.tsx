import '@expo/metro-runtime';

import '@/unistyles';

// Precedes the import of Expo Router, which reads the URL when its module is evaluated.
import './launch/urlLaunchOptions';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/App';

import { startBrowserEnvironment } from './browser/startBrowserEnvironment';

const environmentPromise = startBrowserEnvironment();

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
