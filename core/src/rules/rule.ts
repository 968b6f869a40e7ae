import type { AlertRule, ConfigVersion, JsonObject, Sample, SensorSettings } from '../model';

export interface Alert {
  /** Names one excursion, dose or movement. Phone and server derive the same, so it shows once. */
  episode: string;
  at: number;
  /** A key of the rule's `messages`. */
  message: string;
  /** Calibrated °C, epoch milliseconds and so on, which the message formats for its reader. */
  values?: Record<string, number | string>;
}

export interface RuleContext<Config = JsonObject> {
  now: number;
  settings: SensorSettings;
  /** This event's switch, limits and delay. */
  rule: AlertRule;
  config: Config;
  /** Oldest first; the last one is `config`. */
  configHistory: readonly ConfigVersion<Config>[];
}

export interface RuleOutcome<State> {
  state: State;
  alerts?: Alert[];
}

/** A pure state machine, run alike by the server and by each phone. Its state is plain JSON. */
export interface Rule<State = unknown, Config = JsonObject> {
  event: string;
  defaults?: Partial<Omit<AlertRule, 'event'>>;
  /** i18next templates, such as `{{value, temperature}} at {{at, time}}`. */
  messages: Record<string, string>;
  /** The state of a sensor that was just added. */
  start(context: RuleContext<Config>): State;
  onReading?(state: State, reading: Sample, context: RuleContext<Config>): RuleOutcome<State>;
  onSettings?(
    state: State,
    previous: SensorSettings,
    context: RuleContext<Config>,
  ): RuleOutcome<State>;
  /** When `onDeadline` is next due, if ever. */
  deadline?(state: State, context: RuleContext<Config>): number | null;
  onDeadline?(state: State, at: number, context: RuleContext<Config>): RuleOutcome<State>;
}
