import '@expo/metro-runtime';

import '@/unistyles';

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
