import * as v from 'valibot';
import { IsoTime } from '../model';
import type { ConfigVersion, JsonObject, ReadingKind, Sample } from '../model';
import type { TimeRange } from '../time';

/** A time in a record: ISO on the wire, epoch milliseconds once parsed. */
export const Moment = v.pipe(IsoTime, v.transform(Date.parse));

/** A person's correction of a record. `at` lies inside that record, however far it later grows. */
export interface RecordEdit {
  at: number;
  change: JsonObject;
}

export interface RecordSources<Config = JsonObject> {
  now: number;
  /** Of the declared kind, oldest first, from `marginMs` before the range to as long after it. */
  readings: readonly Sample[];
  /** Oldest first. */
  configHistory: readonly ConfigVersion<Config>[];
  /** In the order in which they were made. */
  edits: readonly RecordEdit[];
}

/** Why an edit cannot be made. */
export interface EditRefusal {
  code: string;
  message: string;
  field?: string;
}

/**
 * What a type makes of its readings: nights, doses and so on. Records are derived and never stored,
 * so a late upload corrects them by itself.
 */
export interface RecordKind<Config = JsonObject, Item = unknown> {
  readingKind?: ReadingKind;
  marginMs: number;
  /** The records that touch a range, oldest first. */
  derive(range: TimeRange, sources: RecordSources<Config>): Item[];
  /** Brings fetched records up to date on a phone, with readings that the server does not have yet. */
  extend?(items: Item[], unsent: readonly Sample[], now: number): Item[];
  toWire(item: Item): JsonObject;
  fromWire: v.GenericSchema<unknown, Item>;
  /** Checks a change to the record that holds `edit.at`, against every reading since. */
  checkEdit?(edit: RecordEdit, sources: RecordSources<Config>): EditRefusal | null;
}

/** Each config with the span in which it applied. */
export const configSpans = <Config>(history: readonly ConfigVersion<Config>[]) =>
  history.map((version, index) => ({
    ...version,
    from: version.at,
    to: history[index + 1]?.at ?? Infinity,
  }));
