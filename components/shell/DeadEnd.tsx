import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action } from '../kit/Action';
import { Page } from '../kit/Page';
import { Txt } from '../kit/Txt';
import { openSection } from './SectionNav';

/** Never shows the error itself, whose text could hold a position. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const leaveFor = (href: string) => (): void => {
    openSection(href);
    void retry();
  };
  return (
    <Page title={t('crash.title')}>
      <Txt role="alert">{t('crash.body')}</Txt>
      <Action label={t('crash.retry')} onPress={retry} />
      <Action label={t('crash.home')} onPress={leaveFor('/')} />
      <Action label={t('tabs.locations')} onPress={leaveFor('/locations')} />
    </Page>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <Txt>{t('notFound')}</Txt>
      <Action label={t('crash.home')} onPress={() => router.replace('/')} />
    </Page>
  );
}
