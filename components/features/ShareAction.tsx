import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Shared, shareText } from '@/device/share';

import { Action } from '../kit/Action';
import { Note } from '../kit/Note';

export function ShareAction({ text }: { text(): string }): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Shared | 'shareFailed'>('offered');
  const share = (): void => void shareText(text()).then(setOutcome, () => setOutcome('shareFailed'));
  return (
    <>
      <Action size="body" label={t('records.sheet.share')} onPress={share} />
      {outcome !== 'offered' && <Note role="alert">{t(`records.sheet.${outcome}`)}</Note>}
    </>
  );
}
