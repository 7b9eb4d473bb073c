import type { ViewStyle } from 'react-native';

import { COLUMN_WIDTH, useLayout } from '../kit/theme';

/** The page's column, for parts that scroll by themselves and so get no margins from `Page`. */
export function useColumn(): ViewStyle {
  const { gutter } = useLayout();
  return { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: gutter };
}
