import type { Runtime } from './createRuntime';

/** Gives each runtime its own instance of a worker or store, created on first use. */
export function memoizeByRuntime<Instance extends object>(
  createInstance: (runtime: Runtime) => Instance,
): (runtime: Runtime) => Instance {
  const instances = new WeakMap<Runtime, Instance>();
  return (runtime) => {
    const instance = instances.get(runtime) ?? createInstance(runtime);
    instances.set(runtime, instance);
    return instance;
  };
}
