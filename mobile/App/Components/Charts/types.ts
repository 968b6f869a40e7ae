import type { TimeRange } from '@sensor-companion/core/time';
import type { ReactNode } from 'react';
import type { Tone } from '../AppText';

/** What a chart shows, and how its gestures change that. */
export interface ChartView {
  range: TimeRange;
  /** How far it may be zoomed out and panned. */
  bounds: TimeRange;
  now: number;
  zoomed: boolean;
  /** A moment to put the cursor on. */
  focus?: { at: number };
  show(range: TimeRange): void;
  reset(): void;
}

export interface ChartLoad {
  /** Anything but `ready` may still come with older or coarser data to draw. */
  state: 'ready' | 'loading' | 'offline' | 'failed';
  retry(): void;
}

export interface Readout {
  value: string;
  details: string[];
  tone?: Tone;
}

/** A place where the cursor can rest. Its words are made only when it does. */
export interface CursorStop {
  x: number;
  y?: number;
  read(): Readout;
}

/** A word in the plot that moves with the marks, centred on its place. */
export interface Note {
  x: number;
  y: number;
  /** It is left out if it needs more room than this. */
  room: number;
  text: string;
  tone?: Tone;
}

/** A labelled level, such as a limit. One that lies beyond the axis has its label only. */
export interface Guide {
  y: number;
  label: string;
  tone: Tone;
  labelSide: 'above' | 'below';
  beyondAxis: boolean;
}

export interface Drawing {
  /** SVG elements. */
  marks: ReactNode;
  stops: CursorStop[];
  notes?: Note[];
  guides?: Guide[];
  /** Each mark stands for a whole day or more, so an hour under it would mislead. */
  isByDay?: boolean;
}

export interface AxisLabel {
  /** 0 is the foot of the plot, 1 its top. */
  share: number;
  text: string;
  gridLine?: boolean;
}

export interface LegendEntry {
  label: string;
  /** SVG elements in a box of `SWATCH` points. */
  swatch: ReactNode;
}

/** What every chart takes besides its data. */
export interface ChartProps {
  view: ChartView;
  load: ChartLoad;
  title: string;
  caption?: string;
  /** Stands at the end of the heading. */
  action?: ReactNode;
}
