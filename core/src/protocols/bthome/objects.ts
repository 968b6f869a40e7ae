import { hex } from '@scure/base';
import { intLE, reversed, scaled, uintLE } from '../bytes';
import { decodeText } from '../text';

export type BthomeValue = number | boolean | string | { event: string; steps: number };

export interface BthomeObject {
  name: string;
  /** Null for "no event", which still takes its place among objects of that name. */
  value: BthomeValue | null;
}

interface ObjectFormat {
  name: string;
  /** In bytes, or worked out from the first of them. */
  size: number | ((first: number) => number);
  read(bytes: Uint8Array): BthomeValue | null;
}

const number =
  (read: typeof uintLE) =>
  (name: string, size: number, factor = 1): ObjectFormat => ({
    name,
    size,
    read: bytes => scaled(read(bytes, 0, size), factor),
  });
const unsigned = number(uintLE);
const signed = number(intLE);

const flag = (name: string): ObjectFormat => ({ name, size: 1, read: bytes => bytes[0] !== 0 });

const version = (size: number): ObjectFormat => ({
  name: 'firmware',
  size,
  read: bytes => reversed(bytes).join('.'),
});

const buttonEvents: Record<number, string> = {
  0x01: 'press',
  0x02: 'double_press',
  0x03: 'triple_press',
  0x04: 'long_press',
  0x05: 'long_double_press',
  0x06: 'long_triple_press',
  0x80: 'hold_press',
};
const button: ObjectFormat = {
  name: 'button',
  size: 1,
  read: ([code = 0]) => buttonEvents[code] ?? null,
};

const dimmer: ObjectFormat = {
  name: 'dimmer',
  size: 2,
  read([direction = 0, steps = 0]) {
    const event = [null, 'rotate_left', 'rotate_right'][direction];
    return event ? { event, steps } : null;
  },
};

const command: ObjectFormat = {
  name: 'command',
  size: first => 2 + (first & 0x1f),
  read([, opcode = 0, steps]) {
    const event = ['off', 'on', 'toggle', 'step_up', 'step_down'][opcode] ?? null;
    return event && steps !== undefined ? { event, steps } : event;
  },
};

const counted = (name: string, read: ObjectFormat['read']): ObjectFormat => ({
  name,
  size: first => 1 + first,
  read: bytes => read(bytes.subarray(1)),
});
const text = counted('text', decodeText);
const raw = counted('raw', hex.encode);

/** Objects carry no length, so even those that the app does not use are needed to get past them. */
const formats: Record<number, ObjectFormat> = {
  0x00: unsigned('packetId', 1),
  0x01: unsigned('battery', 1),
  0x02: signed('temperature', 2, 0.01),
  0x03: unsigned('humidity', 2, 0.01),
  0x04: unsigned('pressure', 3, 0.01),
  0x05: unsigned('illuminance', 3, 0.01),
  0x06: unsigned('massKg', 2, 0.01),
  0x07: unsigned('massLb', 2, 0.01),
  0x08: signed('dewPoint', 2, 0.01),
  0x09: unsigned('count', 1),
  0x0a: unsigned('energy', 3, 0.001),
  0x0b: unsigned('power', 3, 0.01),
  0x0c: unsigned('voltage', 2, 0.001),
  0x0d: unsigned('pm25', 2),
  0x0e: unsigned('pm10', 2),
  0x0f: flag('generic'),
  0x10: flag('powerOn'),
  0x11: flag('opening'),
  0x12: unsigned('co2', 2),
  0x13: unsigned('tvoc', 2),
  0x14: unsigned('moisture', 2, 0.01),
  0x15: flag('batteryLow'),
  0x16: flag('batteryCharging'),
  0x17: flag('carbonMonoxide'),
  0x18: flag('cold'),
  0x19: flag('connectivity'),
  0x1a: flag('door'),
  0x1b: flag('garageDoor'),
  0x1c: flag('gasDetected'),
  0x1d: flag('heat'),
  0x1e: flag('light'),
  0x1f: flag('lock'),
  0x20: flag('wet'),
  0x21: flag('motion'),
  0x22: flag('moving'),
  0x23: flag('occupancy'),
  0x24: flag('plug'),
  0x25: flag('presence'),
  0x26: flag('problem'),
  0x27: flag('running'),
  0x28: flag('safety'),
  0x29: flag('smoke'),
  0x2a: flag('sound'),
  0x2b: flag('tamper'),
  0x2c: flag('vibration'),
  0x2d: flag('window'),
  0x2e: unsigned('humidity', 1),
  0x2f: unsigned('moisture', 1),
  0x3a: button,
  0x3b: command,
  0x3c: dimmer,
  0x3d: unsigned('count', 2),
  0x3e: unsigned('count', 4),
  0x3f: signed('rotation', 2, 0.1),
  0x40: unsigned('distanceMm', 2),
  0x41: unsigned('distanceM', 2, 0.1),
  0x42: unsigned('duration', 3, 0.001),
  0x43: unsigned('current', 2, 0.001),
  0x44: unsigned('speed', 2, 0.01),
  0x45: signed('temperature', 2, 0.1),
  0x46: unsigned('uvIndex', 1, 0.1),
  0x47: unsigned('volumeL', 2, 0.1),
  0x48: unsigned('volumeMl', 2),
  0x49: unsigned('volumeFlowRate', 2, 0.001),
  0x4a: unsigned('voltage', 2, 0.1),
  0x4b: unsigned('gas', 3, 0.001),
  0x4c: unsigned('gas', 4, 0.001),
  0x4d: unsigned('energy', 4, 0.001),
  0x4e: unsigned('volumeL', 4, 0.001),
  0x4f: unsigned('water', 4, 0.001),
  0x50: unsigned('timestamp', 4),
  0x51: unsigned('acceleration', 2, 0.001),
  0x52: unsigned('gyroscope', 2, 0.001),
  0x53: text,
  0x54: raw,
  0x55: unsigned('volumeStorage', 4, 0.001),
  0x56: unsigned('conductivity', 2),
  0x57: signed('temperature', 1),
  0x58: signed('temperature', 1, 0.35),
  0x59: signed('count', 1),
  0x5a: signed('count', 2),
  0x5b: signed('count', 4),
  0x5c: signed('power', 4, 0.01),
  0x5d: signed('current', 2, 0.001),
  0x5e: unsigned('direction', 2, 0.01),
  0x5f: unsigned('precipitation', 2, 0.1),
  0x60: unsigned('channel', 1),
  0x61: unsigned('rotationalSpeed', 2),
  0x62: signed('speed', 4, 0.000001),
  0x63: signed('acceleration', 4, 0.000001),
  0x64: unsigned('lightLevel', 1),
  0x65: unsigned('settingsRevision', 1),
  0xf0: unsigned('deviceTypeId', 2),
  0xf1: version(4),
  0xf2: version(3),
};

/** Stops at an unknown id or a value cut short, and keeps what came before. */
export function decodeBthomeObjects(bytes: Uint8Array): BthomeObject[] {
  const objects: BthomeObject[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const format = formats[uintLE(bytes, offset++, 1)];
    if (!format) {
      break;
    }
    const { name, size } = format;
    const end = offset + (typeof size === 'number' ? size : size(uintLE(bytes, offset, 1)));
    if (end > bytes.length) {
      break;
    }
    objects.push({ name, value: format.read(bytes.subarray(offset, end)) });
    offset = end;
  }
  return objects;
}

/** Values by name. Where a name occurs more than once they are numbered: `button1`, `button2`. */
export function bthomeFields(objects: BthomeObject[]): Record<string, BthomeValue> {
  const fields: Record<string, BthomeValue> = {};
  for (const object of objects) {
    const namesakes = objects.filter(({ name }) => name === object.name);
    if (object.value !== null) {
      fields[object.name + (namesakes.length > 1 ? namesakes.indexOf(object) + 1 : '')] =
        object.value;
    }
  }
  return fields;
}
