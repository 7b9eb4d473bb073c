import { type ComponentType, type FC, useEffect, useState } from 'react';

/**
 * A component whose code is loaded when it is first shown, which keeps it out of start-up. React's own
 * `lazy` holds content back for 300 ms after a fallback, and remembers a failed load for good.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>): FC<Props> {
  const ready: { Component?: ComponentType<Props> } = {};
  const loadOnce = async (): Promise<typeof ready> => ({ Component: (ready.Component ??= await load()) });

  return function Deferred(props) {
    const [{ Component, failed }, setOutcome] = useState<typeof ready & { failed?: boolean }>({ ...ready });
    useEffect(() => {
      if (!Component) loadOnce().then(setOutcome, () => setOutcome({ failed: true }));
    }, [Component]);
    if (failed) throw new Error('Part of the app could not be loaded');
    return Component ? <Component {...props} /> : null;
  };
}
