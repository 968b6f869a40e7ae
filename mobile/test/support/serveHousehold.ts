// Runs as a process of its own, since Jest's React Native environment cannot hold the server.
// It sends its parent a sign-in link to a household with one sensor of each type.
import { sensorTypes } from '@sensor-companion/core/sensorTypes';
import { MINUTE, systemClock } from '@sensor-companion/core/time';
import { addSensorWithHistory } from '../../../server/test/support/history';
import { startTestServer } from '../../../server/test/support/testServer';

async function serve() {
  const email = 'owner@example.org';
  const server = await startTestServer({ clock: systemClock });
  const owner = await server.signIn(email);
  for (const { id: type } of sensorTypes) {
    const sensor = await addSensorWithHistory(owner, { type, name: `My ${type}` });
    const kind = type === 'temperature' ? type : 'battery';
    await sensor.upload(
      [23, 22, 21].map(value => ({ kind, value, at: Date.now() - (value - 20) * MINUTE })),
    );
  }
  await server.anonymous.request('POST', '/auth/email-link', { email });
  const token = server.printed
    .join('\n')
    .match(/token=[\w-]+/g)
    .at(-1);
  process.send(`sensorcompanion://sign-in?${token}&server=${encodeURIComponent(server.url)}`);
  process.on('disconnect', () => process.exit());
}

void serve();
