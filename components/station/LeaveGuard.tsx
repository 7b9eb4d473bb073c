import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from '../kit/Confirm';

/** While mounted, going back asks first. Long keys are slow to type, and some can be used only once. */
export function LeaveGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <Confirm
        question={t('station.discardQuestion')}
        detail={t('station.discardDetail')}
        confirmLabel={t('station.discard')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onCancel={() => setLeaving(null)}
      />
    )
  );
}
