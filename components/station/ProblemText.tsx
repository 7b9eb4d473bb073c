import type { ReactNode } from 'react';

import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';

/** Why what the user just asked for did not happen. */
export function ProblemText({ children }: { children: string }): ReactNode {
  const { level } = usePalette();
  return (
    <Txt size="caption" role="alert" color={level.Critical}>
      {children}
    </Txt>
  );
}
