import { uintLE } from './bytes';

/** UUIDs are lower-case and 128-bit throughout. */
export interface Characteristic {
  service: string;
  uuid: string;
}

export interface Advertisement {
  name: string | null;
  serviceUuids: string[];
  /** By UUID; the bytes leave the UUID off. */
  serviceData: Record<string, Uint8Array>;
  /** Starts with the two bytes of the company id. */
  manufacturerData: Uint8Array | null;
}

/** Expands one of the Bluetooth SIG's 16-bit UUIDs. */
export const uuid16 = (short: number): string =>
  `0000${short.toString(16).padStart(4, '0')}-0000-1000-8000-00805f9b34fb`;

/** The bytes after the company id, if the manufacturer data is that company's. */
export function manufacturerPayload(
  { manufacturerData }: Advertisement,
  companyId: number,
): Uint8Array | null {
  return manufacturerData &&
    manufacturerData.length > 2 &&
    uintLE(manufacturerData, 0, 2) === companyId
    ? manufacturerData.subarray(2)
    : null;
}
