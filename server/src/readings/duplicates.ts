import { readingKinds, type Sample } from '@sensor-companion/core/model';
import { MINUTE } from '@sensor-companion/core/time';
import { readSpans, SLOT_MS, slotOf } from './rows';
import type { Track } from './track';

const REPEAT_WINDOW_MS = 2 * MINUTE;

const seqOf = ({ extra }: Sample) =>
  typeof extra?.seq === 'number' || typeof extra?.seq === 'string' ? extra.seq : undefined;

/** Two phones that hear one event give it the same sequence number but not the same time. */
async function withoutRepeatedEvents(track: Track, samples: Sample[]): Promise<Sample[]> {
  const slots = samples
    .filter(sample => seqOf(sample) !== undefined)
    .flatMap(({ at }) => [slotOf(at - REPEAT_WINDOW_MS), slotOf(at + REPEAT_WINDOW_MS)]);
  const timesBySeq = new Map<unknown, number[]>();
  const remember = (sample: Sample) => {
    const times = timesBySeq.get(seqOf(sample)) ?? [];
    timesBySeq.set(seqOf(sample), times);
    return times.push(sample.at) > 0;
  };
  const isRepeat = (sample: Sample) =>
    timesBySeq.get(seqOf(sample))?.some(at => Math.abs(at - sample.at) <= REPEAT_WINDOW_MS);

  (await readSpans(track, [...new Set(slots)], SLOT_MS)).forEach(remember);
  return samples.filter(
    sample => seqOf(sample) === undefined || (!isRepeat(sample) && remember(sample)),
  );
}

/** The samples, given oldest first, that are not stored yet. None is stored after `newestAt`. */
export async function withoutDuplicates(track: Track, samples: Sample[], newestAt: number) {
  const distinct = samples.filter((sample, index) => sample.at !== samples[index - 1]?.at);
  const late = distinct.filter(({ at }) => at <= newestAt).map(({ at }) => at);
  const stored = new Set((await readSpans(track, late, 1)).map(({ at }) => at));
  const fresh = stored.size > 0 ? distinct.filter(({ at }) => !stored.has(at)) : distinct;
  return readingKinds[track.kind].nature === 'event' ? withoutRepeatedEvents(track, fresh) : fresh;
}
