import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted } from '@/locales/values';
import { dismissStorageProblem, useStorageProblem } from '@/stores/persistence';

import { Band } from '../kit/Band';
import { Press } from '../kit/Press';

export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const { problem } = useStorageProblem();
  if (!problem) return null;
  const words = dotted(t(`storage.${problem}`), t('storage.dismiss'));
  return (
    <Press label={words} aria-live="polite" onPress={dismissStorageProblem}>
      <Band>{words}</Band>
    </Press>
  );
}
