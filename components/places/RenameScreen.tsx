import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Location, nameProblem, tidyName } from '@/domain/location';
import { formatCoordinates, formatPlaceProblem } from '@/locales/places';
import { renamePlace, usePlaces } from '@/stores/places';

import { Action } from '../kit/Action';
import { Confirm } from '../kit/Confirm';
import { Field } from '../kit/Field';
import { goBack } from '../kit/Header';
import { Page } from '../kit/Page';
import { canRename } from './placeActions';

function RenameForm({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState(place.name);
  const [submitted, setSubmitted] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const problem = nameProblem(tidyName(typed));
  const unsaved = tidyName(typed) !== place.name;

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  // Only after the render in which the name is saved, or leaving would be prevented.
  useEffect(() => void (submitted && !unsaved && goBack()), [submitted, unsaved]);

  const save = (): void => {
    renamePlace(place.id, typed);
    setSubmitted(true);
  };

  return (
    <Page title={t('places.rename.title')} back>
      <Field
        label={t('places.rename.name')}
        value={typed}
        help={formatCoordinates(place)}
        // An empty field is only a step towards the new name, until it is submitted.
        error={problem && (submitted || problem !== 'emptyName') ? formatPlaceProblem(problem) : null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={(text) => {
          setTyped(text);
          setSubmitted(false);
        }}
        onSubmitEditing={save}
      />
      <Action label={t('places.rename.save')} onPress={save} />
      {leaving && (
        <Confirm
          question={t('places.rename.discardQuestion')}
          confirmLabel={t('places.rename.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}

export function RenameScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = usePlaces(({ places }) => places.find((other) => other.id === id));
  return place && canRename(place) ? <RenameForm place={place} /> : <Redirect href="/locations" />;
}
