// npx tsx server/test/support/releaseDatabase.ts VERSION
// Writes the database of a release, and what it answered, for every later release to open.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { demoSensors } from '@sensor-companion/core/demo';
import { HOUR, toIso } from '@sensor-companion/core/time';
import { addSensorWithHistory, samplesEvery } from './history';
import { temporaryFolder } from './processes';
import { startTestServer } from './testServer';

const folder = temporaryFolder();
const file = join(folder.path, 'release.db');
const server = await startTestServer({ settings: { database: { file } } });
const owner = await server.signIn();
await server.signIn('member@example.org', { invitedBy: owner });

const range = { from: server.clock.now(), to: server.clock.now() + 24 * HOUR };
const hours = (from, to) => ({ from: range.from + from * HOUR, to: range.from + to * HOUR });
const once = (hour, value, extra = undefined) => [{ at: range.from + hour * HOUR, value, extra }];
const histories = {
  temperature: [
    'temperature',
    [hours(1, 2), hours(13, 14)].flatMap(span =>
      samplesEvery(600, span, at => (at % HOUR) / 120_000 - 5.125),
    ),
  ],
  motion: ['motion', once(1, 1, { seq: 7 })],
  sleep: ['sleepPhase', samplesEvery(3600, hours(11, 18), at => 1 + ((at / HOUR) % 2))],
  medication: ['dose', once(20, 1)],
  finder: ['presence', [...once(2, 1), ...once(3, 0, { place: { latitude: 52, longitude: 5 } })]],
  button: ['press', once(4, 2, { seq: 1 })],
};
const changes = {
  temperature: { rules: [{ event: 'temperature', thresholdHigh: 7 }] },
  motion: { config: { armed: true } },
};

const sensors = [];
for (const demo of demoSensors) {
  sensors.push(await addSensorWithHistory(owner, { ...demo, ...changes[demo.type] }));
}
await server.clock.advance(24 * HOUR);
const paths = ['/sensors', '/notifications'];
for (const sensor of sensors) {
  const [kind, samples] = histories[sensor.type];
  await sensor.upload(samples.map(sample => ({ ...sample, kind })));
  const query = new URLSearchParams(sensor.queryFor({ ...range, kind, points: 2 }).query);
  paths.push(...['readings', 'series', 'records'].map(route => `/${route}?${query}`));
}

const replies = {};
for (const path of paths) {
  const { status, body } = await owner.request('GET', path);
  Object.assign(replies, status === 200 && { [path]: body });
}
const release = { now: toIso(server.clock.now()), refreshToken: owner.grant.refreshToken, replies };
await server.close();

const target = new URL(`../releases/${process.argv[2]}/`, import.meta.url);
mkdirSync(target, { recursive: true });
writeFileSync(new URL('sensors.db.gz', target), gzipSync(readFileSync(file)));
writeFileSync(new URL('expected.json', target), JSON.stringify(release));
folder.remove();
