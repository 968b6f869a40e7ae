/** Events carry ids, not records: between servers they travel by NOTIFY, which holds 8,000 bytes. */
export interface AccountEvents {
  sensorChanged: { sensorId: string };
  sensorRemoved: { sensorId: string };
}

export type AccountEvent = {
  [Type in keyof AccountEvents]: { type: Type } & AccountEvents[Type];
}[keyof AccountEvents];

export interface Published {
  accountId: string;
  event: AccountEvent;
}
