import { describeStep } from '@/core/outlook/readout';
import { scanTimeOf } from '@/core/radar/frames/list';
import { gapLabel, relativeTime, scanAge } from '@/core/radar/frames/words';
import type { Playback } from '@/core/radar/playback';
import { formatTime } from '@/core/time';
import { useNow } from '@/state/app/clock';
import type { RadarView } from '@/state/radar/use-radar-view';
import { useMeasures } from '@/state/settings';

export interface ReadoutWords {
  /** "Now", or the frame's time. */
  when: string;
  /** What falls then, or that nothing does. */
  word: string | null;
  /** The frame's time, where `when` is "Now". */
  clockTime: string | null;
  isForecast: boolean;
  rate: string | null;
  /** On the frame for now, the scan's age. On any other, the chance of rain. */
  note: string | null;
  spoken: string;
}

/** The words for the frame that the slider is at. */
export function useReadout(view: RadarView, playback: Playback): ReadoutWords | null {
  const now = useNow();
  const { rainRate } = useMeasures();
  const { frames, index, nowIndex } = playback;
  const frame = frames[index];
  if (!frame) return null;

  const { clock, steps, basis, list, pending } = view;
  const isNow = index === nowIndex;
  const isForecast = frame.forecast;
  const clockTime = clock && formatTime(frame.time, clock);
  const lead = isNow ? 'Now' : relativeTime(frame.time, now);
  const age = isNow && basis === 'radar' ? scanAge(scanTimeOf(frames), now) : null;

  const step = steps.find(({ time }) => time === frame.time);
  const gap = step?.mmPerHour === null ? gapLabel(list?.source ?? null) : null;
  const [shown, said] = (['text', 'spoken'] as const).map(
    (voice) => step && describeStep(step, { isForecast, rainRate, voice }),
  );
  const spoken = [
    clockTime,
    lead,
    isForecast && 'forecast',
    gap ?? said?.what,
    said?.rate,
    said?.chance,
    age,
  ];

  return {
    when: isNow ? lead : (clockTime ?? lead),
    word: gap ?? shown?.word ?? (pending ? '…' : null),
    clockTime: isNow ? clockTime : null,
    isForecast,
    rate: shown?.rate ?? null,
    note: age ?? shown?.chance ?? (isNow || isForecast || !clock ? null : lead),
    spoken: spoken.filter(Boolean).join(', '),
  };
}
