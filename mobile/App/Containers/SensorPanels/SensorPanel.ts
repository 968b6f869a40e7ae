import type { Sensor } from '@sensor-companion/core/model';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { Tone } from '../../Components/AppText';
import type { AppFormat } from '../../Localization/appFormat';

export interface Wording {
  t: TFunction;
  format: AppFormat;
  now: number;
}

export interface Headline {
  /** "21.4 °C", "Guarding", "Next at 20:00". */
  text: string;
  /** `bad` when it needs attention. */
  tone?: Tone;
  /** Stands under it on the Dashboard, and on the card when the tone is `bad`: "Too warm". */
  status?: { text: string; tone: Tone };
}

/** All that the shared screens show of one type of sensor. */
export interface SensorPanel {
  /** Pure and without fetching, since Home calls it for every card. */
  headline(sensor: Sensor, wording: Wording): Headline;
  /** The last 24 hours. */
  DashboardChart?: ComponentType<{ sensor: Sensor }>;
  /** The type's own rows on the Dashboard, such as Arm or Ring. */
  Controls?: ComponentType<{ sensor: Sensor }>;
}
