import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dotted, spoken } from '@/locales/values';
import type { SearchOutcome, Suggestion } from '@/stores/placeSearch';

import { Retry } from '../kit/Action';
import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Txt } from '../kit/Txt';
import { useColumn } from './useColumn';
import { WHOLE_LIST } from './wholeList';

interface SearchResultsProps {
  /** Null until the first answer. */
  outcome: SearchOutcome | null;
  onPick(suggestion: Suggestion): void;
  onRetry(): void;
}

export function SearchResults({ outcome, onPick, onRetry }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const column = useColumn();

  const status = Array.isArray(outcome) ? (
    <Note>{t('places.search.count', { count: outcome.length })}</Note>
  ) : outcome === 'failed' ? (
    <Retry onPress={onRetry} />
  ) : (
    <Txt muted>{t(outcome ? `places.search.problem.${outcome}` : 'loading')}</Txt>
  );

  return (
    <FlashList
      {...WHOLE_LIST}
      testID="search-results"
      data={Array.isArray(outcome) ? outcome : []}
      ListHeaderComponent={
        <View role="status" style={column}>
          {status}
        </View>
      }
      renderItem={({ item }) => {
        const coverage = item.draft.country === 'OTHER' && t('places.search.noLiveForecast');
        return (
          <Press
            label={spoken(item.title, item.detail, coverage)}
            onPress={() => onPick(item)}
            style={[column, styles.result]}
          >
            <Txt size="row">{item.title}</Txt>
            <Txt size="caption" muted>
              {dotted(item.detail, coverage)}
            </Txt>
          </Press>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: 10 },
});
