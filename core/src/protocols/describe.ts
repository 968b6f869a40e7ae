import { parseAdvertisement } from './advertisement';
import { BTHOME_KEY_BYTES, decryptBthome } from './bthome/encryption';
import { bthomeMeaning } from './bthome/meaning';
import { bthomeFields, decodeBthomeObjects } from './bthome/objects';
import { BTHOME_SERVICE, parseBthomePacket } from './bthome/packet';
import { bytesLE, concatBytes, formatMac, parseHex, uintLE } from './bytes';
import { decodeFamilyBeacon, FAMILY_SERVICE } from './family';
import { advertisesKeyTag, advertisesThermometer } from './gatt';
import { decodeRuuvi, RUUVI_COMPANY, ruuviBatteryPct } from './ruuvi';
import { decodeShelly, SHELLY_COMPANY } from './shelly';
import { manufacturerPayload, type Advertisement } from './wire';

interface Typed {
  key?: string;
  mac?: string;
}
type Description = { protocol: string } & Record<string, unknown>;

function fail(message: string): never {
  throw new Error(message);
}

function typedBytes(text: string, size: number, what: string) {
  const bytes = parseHex(text);
  return bytes?.length === size ? bytes : fail(`${what} is ${size * 2} hex digits.`);
}

function describeBthome(advertisement: Advertisement, typed: Typed): Description | undefined {
  const data = advertisement.serviceData[BTHOME_SERVICE];
  if (!data) {
    return undefined;
  }
  const packet =
    parseBthomePacket(data) ?? fail('This BTHome packet is cut short, or not version 2.');
  const shelly = manufacturerPayload(advertisement, SHELLY_COMPANY);
  const mac = typed.mac
    ? formatMac(typedBytes(typed.mac, 6, 'An address'))
    : (packet.mac ?? (shelly && decodeShelly(shelly).mac));
  let body = packet.body;
  if (packet.encryption) {
    if (!typed.key) {
      return { protocol: 'bthome', encrypted: true, mac };
    }
    const secret = {
      key: typedBytes(typed.key, BTHOME_KEY_BYTES, 'A key'),
      mac: mac ?? fail('Decrypting needs the address of the sensor too. Give it with --mac.'),
    };
    body = decryptBthome(packet, secret) ?? fail('That key and address do not fit this packet.');
  }
  const objects = decodeBthomeObjects(body);
  if (objects.length === 0) {
    fail('This BTHome packet holds no whole value of a known kind.');
  }
  return { protocol: 'bthome', mac, ...bthomeFields(objects), ...bthomeMeaning(objects) };
}

function describeRuuvi(advertisement: Advertisement): Description | undefined {
  const data = manufacturerPayload(advertisement, RUUVI_COMPANY);
  if (!data) {
    return undefined;
  }
  const measurement =
    decodeRuuvi(data) ?? fail('This Ruuvi packet is cut short, or not in format 3, 5 or C5.');
  return { protocol: 'ruuvi', ...measurement, battery: ruuviBatteryPct(measurement) };
}

function describeFamily({ serviceData }: Advertisement): Description | undefined {
  const data = serviceData[FAMILY_SERVICE];
  return (
    data && {
      protocol: 'family',
      ...(decodeFamilyBeacon(data) ?? fail('This family beacon is cut short, or not version 1.')),
    }
  );
}

const element = (header: Uint8Array, data: Uint8Array) =>
  concatBytes(Uint8Array.of(header.length + data.length), header, data);

/** Scanner apps often show one element's data alone, with or without its UUID or company id. */
function wrapLoneElement(bytes: Uint8Array): Uint8Array | null {
  const lead = uintLE(bytes, 0, 2);
  if (lead === 0xfcd2 || lead === RUUVI_COMPANY) {
    return element(Uint8Array.of(lead === RUUVI_COMPANY ? 0xff : 0x16), bytes);
  }
  if (parseBthomePacket(bytes)) {
    return element(Uint8Array.of(0x16, 0xd2, 0xfc), bytes);
  }
  // Formats 3 and 5 start like an element of that length, so only their exact size counts.
  const isRuuvi = { 0x03: 14, 0x05: 24, 0xc5: 18 }[uintLE(bytes, 0, 1)] === bytes.length;
  return isRuuvi ? element(Uint8Array.of(0xff, ...bytesLE(RUUVI_COMPANY, 2)), bytes) : null;
}

function describe(raw: Uint8Array, typed: Typed): Description | undefined {
  const advertisement = parseAdvertisement(raw);
  const description =
    describeFamily(advertisement) ??
    describeBthome(advertisement, typed) ??
    describeRuuvi(advertisement) ??
    (advertisesThermometer(advertisement) ? { protocol: 'thermometer' } : undefined) ??
    (advertisesKeyTag(advertisement) ? { protocol: 'keyTag' } : undefined);
  return description && { ...description, name: advertisement.name };
}

/** What a pasted advertisement holds. Fields with no value are left out. */
export function describeAdvertisement(text: string, typed: Typed = {}): Record<string, unknown> {
  const raw = parseHex(text) ?? fail('That is not hex. Give pairs of the digits 0-9 and A-F.');
  const lone = wrapLoneElement(raw);
  const description =
    describe(raw, typed) ??
    (lone && describe(lone, typed)) ??
    fail(
      parseAdvertisement(raw).truncated
        ? 'This advertisement is cut short: its last element is longer than the bytes given.'
        : 'This advertisement is in no protocol that the app speaks.',
    );
  return Object.fromEntries(
    Object.entries(description).filter(([, value]) => value !== null && value !== undefined),
  );
}
