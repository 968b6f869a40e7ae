import type { JsonObject } from '@sensor-companion/core/model';
import { fromCelsius, type TemperatureUnit } from '@sensor-companion/core/units';

interface Entity {
  state: string;
  attributes: JsonObject;
}

export type StubHome = ReturnType<typeof createStubHome>;

/** All that the stub knows. A test reads it, and changes it to make trouble. */
export function createStubHome(unit: TemperatureUnit) {
  const degrees = (celsius: number) => Math.round(fromCelsius(celsius, unit));
  const climate = (name: string, target: number, more: JsonObject = {}): Entity => ({
    state: 'heat',
    attributes: {
      friendly_name: name,
      temperature: degrees(target),
      min_temp: degrees(7),
      max_temp: degrees(30),
      ...more,
    },
  });
  const presets = { preset_mode: 'none', preset_modes: ['none', 'eco', 'away'] };
  return {
    unit,
    states: new Map<string, Entity>([
      ['climate.living_room', climate('Living room', 21, presets)],
      ['climate.bedroom', climate('Bedroom', 18, { target_temp_step: 1 })],
      ['light.hall', { state: 'off', attributes: { friendly_name: 'Hall light' } }],
    ]),
    listenedFor: ['sensor_companion_single_press', 'sensor_companion_temperature'],
    fired: [] as { name: string; data: unknown }[],
    /** By refresh token, the client that it was given to. */
    grants: new Map<string, string>(),
    /** By access token, its refresh token. */
    accessTokens: new Map<string, string>(),
    isAdministrator: true,
    /** Runs before each request, and may hold it up or name a status to fail it with. */
    interfere: async (_url: string): Promise<number | void> => {},
  };
}
