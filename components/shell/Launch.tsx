import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { ctx as routes } from 'expo-router/_ctx';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { sharedCodeLoaded } from '@/device/sharedCode';
import { i18n } from '@/locales/i18n';
import { selectedPlace } from '@/stores/places';
import { startScheduler } from '@/stores/scheduler';
import { useStartup } from '@/stores/startup';

import { FirstFrame } from './FirstFrame';

/** No link, or one with no path. */
const opensOnHome = (): boolean => /^(|https?:\/\/[^/]+\/?|[\w-]+:\/*)$/.test(getLinkingURL() ?? '');

/** A timer set from a frame callback fires once that frame is drawn. A hidden page draws none. */
const nextPaint = (): Promise<void> =>
  new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, 500);
  });

// Drawing the root again would rebuild every screen.
const Router = memo(function Router() {
  return <ExpoRoot context={routes} />;
});

/** Starting the router takes longer than drawing the forecast, so the forecast goes first. */
function ForecastThenRouter(): ReactNode {
  const routed = useStartup((startup) => startup.routed);
  const [place] = useState(() => (opensOnHome() ? selectedPlace() : undefined));
  const [routing, setRouting] = useState(false);

  useEffect(() => {
    void Promise.resolve(place && nextPaint())
      .then(sharedCodeLoaded)
      .then(() => setRouting(true));
  }, [place]);
  useEffect(() => (routing ? startScheduler() : undefined), [routing]);

  return (
    <I18nextProvider i18n={i18n}>
      {routing && <Router />}
      {place && !routed && <FirstFrame place={place} />}
    </I18nextProvider>
  );
}

export function Launch(): ReactNode {
  return useStartup((startup) => startup.ready) && <ForecastThenRouter />;
}
