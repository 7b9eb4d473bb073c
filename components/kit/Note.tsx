import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt, type TxtProps } from './Txt';

/** Small grey print. */
export const Note = (text: TxtProps): ReactNode => <Txt size="fine" muted {...text} />;

export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return <Note>{t('disclaimer')}</Note>;
}
