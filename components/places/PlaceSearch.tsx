import Clear from '@material-design-icons/svg/filled/close.svg';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { PlaceProblem } from '@/domain/location';
import { formatPlaceProblem } from '@/locales/places';
import { addPlace } from '@/stores/places';
import { prepareSearch, type SearchOutcome, searchPlaces, type Suggestion } from '@/stores/placeSearch';

import { Field } from '../kit/Field';
import { IconButton } from '../kit/Icon';
import { openPlace } from './openPlace';
import { SearchResults } from './SearchResults';
import { useColumn } from './useColumn';

/** The search field. What it finds takes the place of `children` while there is text in it. */
export function PlaceSearch({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const column = useColumn();
  const [query, setQuery] = useState('');
  const [outcome, setOutcome] = useState<SearchOutcome | null>(null);
  const [problem, setProblem] = useState<PlaceProblem | null>(null);
  const latest = useRef<Promise<SearchOutcome> | null>(null);

  function search(text: string): void {
    setQuery(text);
    setProblem(null);
    const asked = (latest.current = text.trim() ? searchPlaces(text) : null);
    if (asked) void asked.then((found) => latest.current === asked && setOutcome(found));
    else setOutcome(null);
  }

  function pick({ draft }: Suggestion): void {
    const place = addPlace(draft);
    if (typeof place === 'string') return setProblem(place);
    Keyboard.dismiss();
    search('');
    openPlace(place.id);
  }

  // Waits for the answer to the text as it stands, as the list on screen may be for earlier text.
  async function pickFirst(): Promise<void> {
    const asked = latest.current;
    const found = await asked;
    if (latest.current === asked && Array.isArray(found) && found[0]) pick(found[0]);
  }

  return (
    <>
      <View style={[column, styles.field]}>
        <Field
          label={t('places.search.label')}
          placeholder={t('places.search.placeholder')}
          value={query}
          error={problem && formatPlaceProblem(problem)}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="go"
          onFocus={prepareSearch}
          onChangeText={search}
          onSubmitEditing={pickFirst}
          trailing={
            query !== '' && (
              <IconButton
                glyph={Clear}
                size={24}
                label={t('places.search.clear')}
                onPress={() => search('')}
              />
            )
          }
        />
      </View>
      {query.trim() ? (
        <SearchResults outcome={outcome} onPick={pick} onRetry={() => search(query)} />
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 16, paddingBottom: 8 },
});
