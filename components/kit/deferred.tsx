import { type ComponentType, type FC, lazy, Suspense } from 'react';

/** A component whose code is loaded when it is first shown, which keeps it out of start-up. */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>): FC<Props> {
  const Loaded = lazy(async () => ({ default: await load() })) as ComponentType<Props>;
  return function Deferred(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
