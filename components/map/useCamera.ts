import { useState } from 'react';

import { wrapped } from '@/domain/features/geometry';
import type { Viewpoint } from '@/domain/mapView';

export interface Camera {
  /** Where the map was last sent. */
  goal: Viewpoint;
  /** Where it is, or is on its way to. */
  viewpoint: Viewpoint;
  moveTo(goal: Viewpoint): void;
  onMove(viewpoint: Viewpoint): void;
}

export function useCamera(start: () => Viewpoint): Camera {
  const [goal, setGoal] = useState(start);
  const [viewpoint, setViewpoint] = useState(goal);
  return {
    goal,
    viewpoint,
    moveTo(next) {
      setGoal(next);
      setViewpoint(next);
    },
    onMove: (moved) => setViewpoint({ ...moved, lon: wrapped(moved.lon) }),
  };
}
