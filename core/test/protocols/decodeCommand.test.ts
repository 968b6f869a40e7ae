import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { describeAdvertisement, encryptBthome, parseHex } from '../../src/protocols';

const reading = { protocol: 'bthome', temperature: 21.4, battery: 87, press: 'double' };

test.each([
  '0201060b16d2fc400157025c083a02',
  '0x0201060B16D2FC400157025C083A02\n',
  '02 01 06 0B 16 D2 FC 40 01 57 02 5C 08 3A 02 00 00 00',
  '02:01:06:0b:16:d2:fc:40:01:57:02:5c:08:3a:02',
  '[0x2, 0x1, 0x6, 0xb, 0x16, 0xd2, 0xfc, 0x40, 0x1, 0x57, 0x2, 0x5c, 0x8, 0x3a, 0x2]',
  '<0201060b 16d2fc40 0157025c 083a02>',
  String.raw`b'\x40\x01\x57\x02\x5c\x08\x3a\x02'`,
  '(0x) D2-FC-40-01-57-02-5C-08-3A-02',
  '400157025c083a02',
])('reads %j', pasted => {
  expect(describeAdvertisement(pasted)).toMatchObject(reading);
});

test.each([
  ['hello', /not hex/],
  ['02010', /not hex/],
  ['', /not hex/],
  ['0201060b16d2fc400157', /cut short/],
  ['02010607ff99040510b84e', /Ruuvi packet is cut short/],
  ['0201060616d2fc200157', /not version 2/],
  ['02010605ff4c001005', /no protocol/],
])('refuses %j, naming the cause', (pasted, cause) => {
  expect(() => describeAdvertisement(pasted)).toThrow(cause);
});

test('an encrypted packet says so, and opens with its key and address', () => {
  const [key, mac] = ['00112233445566778899aabbccddeeff', '0A:1B:2C:3D:4E:5F'];
  const packet = encryptBthome(parseHex('0157025c083a02'), {
    key: parseHex(key),
    mac,
    info: 0x41,
    counter: 7,
  });
  const pasted = Buffer.from(packet).toString('hex');

  expect(describeAdvertisement(pasted)).toEqual({ protocol: 'bthome', encrypted: true });
  expect(describeAdvertisement(pasted, { key, mac: '0a-1b-2c-3d-4e-5f' })).toMatchObject(reading);
  expect(() => describeAdvertisement(pasted, { key })).toThrow(/--mac/);
  expect(() => describeAdvertisement(pasted, { key: 'ff'.repeat(16), mac })).toThrow(/do not fit/);
});

test('the command prints one JSON object, or a message and a failing status', () => {
  const run = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'scripts/decode.ts', ...args], {
      encoding: 'utf8',
    });

  expect(JSON.parse(run('40', '0157', '025c08', '3a02').stdout)).toMatchObject(reading);
  expect(run('xyz')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/not hex/),
  });
});
