import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Location } from '@/domain/location';
import { formatAge } from '@/locales/times';
import { useNow } from '@/stores/clock';
import { isLastKnown, lastFix, requestCurrentPosition, usePosition } from '@/stores/currentPosition';

import { Action } from '../kit/Action';
import { Txt } from '../kit/Txt';
import { openPlace } from './openPlace';

/** "Use my location", or why the position is missing or old. Nothing while `current` is being followed. */
export function PositionPrompt({ current }: { current?: Location }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { locating, problem } = usePosition();
  if (current && !isLastKnown(current)) return null;

  const locate = async (): Promise<void> => {
    const place = await requestCurrentPosition();
    // A fix can take half a minute, by which time the user may be elsewhere.
    if (place && navigation.isFocused()) openPlace(place.id);
  };

  const explanation = current
    ? t('places.position.lastFound', { age: formatAge(lastFix(current).at, now) })
    : problem && t(`places.position.${problem}`);
  const action = explanation ? 'places.position.retry' : 'places.position.use';
  return (
    <View aria-live="polite">
      {explanation && <Txt size="caption">{explanation}</Txt>}
      <Action
        size={explanation ? 'body' : 'row'}
        label={t(locating ? 'places.position.locating' : action)}
        aria-busy={locating}
        onPress={() => locating || locate()}
      />
    </View>
  );
}
