import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Action } from '../kit/Action';
import { goBack } from '../kit/Header';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.privacy.title')} back>
      <Txt size="value">{t('settings.privacy.summary')}</Txt>
      {t('settings.privacy.parts', { returnObjects: true }).map(({ title, body }) => (
        <Section key={title} title={title}>
          <Txt muted>{body}</Txt>
        </Section>
      ))}
      <Action size="body" label={t('close')} onPress={goBack} />
    </Page>
  );
}
