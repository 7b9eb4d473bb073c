import type { ReactNode } from 'react';

export function StationPrompt(): ReactNode {
  return null;
}
