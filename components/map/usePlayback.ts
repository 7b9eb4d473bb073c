import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { type Frame, frameIndexAt, type Imagery } from '@/domain/mapImagery';

export interface Playback {
  frame: Frame | undefined;
  index: number;
  playing: boolean;
  toggle(): void;
  /** Pauses on a frame. Past either end it comes round to the other. */
  seek(index: number): void;
}

/** A loop takes about this long, however many frames it has. */
const LOOP_MS = 7000;

export function usePlayback(imagery: Imagery | null, visible: boolean): Playback {
  // A time, not an index, so that the frame stays through a refresh or a change of window.
  const [time, setTime] = useState<number | null>(null);
  const [playing, setPlaying] = useState(false);
  const frames = imagery?.frames ?? [];
  const index = frameIndexAt(frames, time ?? imagery?.fetchedAt ?? 0);
  const show = (at: number): void => setTime(frames.at(at % frames.length)?.time ?? null);
  const advance = useEffectEvent(() => show(index + 1));
  const running = useIsFocused() && visible && playing && frames.length > 0;

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => advance(), LOOP_MS / frames.length);
    return () => clearInterval(timer);
  }, [running, frames.length]);

  return {
    frame: frames[index],
    index,
    playing,
    toggle: () => setPlaying(!playing),
    seek(at) {
      setPlaying(false);
      show(at);
    },
  };
}
