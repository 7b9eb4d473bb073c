import type { ReactNode } from 'react';

import { Action } from '@/components/kit/Action';
import { Page } from '@/components/kit/Page';
import { t } from '@/locales/i18n';
import { addSamplePlaces } from '@/stores/places';

export default function Route(): ReactNode {
  return (
    <Page title={t('tabs.locations')}>
      <Action label={t('trySamples')} onPress={addSamplePlaces} />
    </Page>
  );
}
