import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spoken } from '@/locales/values';

import { Press, type PressProps } from '../kit/Press';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { useLayout } from '../kit/theme';
import { Txt } from '../kit/Txt';

export function TaggedRow({ label, tag, ...press }: PressProps & { tag?: string | false }): ReactNode {
  const { tight } = useLayout();
  return (
    <Press {...press} label={spoken(label, tag)}>
      <Line spread>
        <Txt size={tight ? 'value' : 'row'} style={styles.words}>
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
