import type { PropsWithChildren } from 'react';

import { ServicesContext } from '../services/ServicesContext';
import type { Runtime } from './createRuntime';
import { RuntimeContext } from './RuntimeContext';

export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  return (
    <ServicesContext value={runtime.services}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </ServicesContext>
  );
}
