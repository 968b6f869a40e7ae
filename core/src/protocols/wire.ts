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
