import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spoken } from '@/locales/values';

import { Press, type PressProps } from '../kit/Press';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Txt } from '../kit/Txt';

export function TaggedRow({ label, tag, ...press }: PressProps & { tag?: string | false }): ReactNode {
  return (
    <Press {...press} label={spoken(label, tag)}>
      <Line spread>
        <Txt size="row" style={styles.words}>
          {label}
        </Txt>
        {tag && <Tag>{tag}</Tag>}
      </Line>
    </Press>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
});
