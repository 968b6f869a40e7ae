import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import * as api from '@sensor-companion/core/api';
import { folderForTest, processForTest } from '../support';
import { addSensorWithHistory } from '../support/history';
import { linkOn } from '../support/providerSignIn';
import { stubForTest } from './household';

test(
  'no token or code is in a log, a reply or the stored files',
  { timeout: 120_000 },
  async () => {
    const stub = await stubForTest();
    const folder = folderForTest();
    const env = { DATA_DIR: folder, HOME_ASSISTANT_URL: `${stub.url}/`, LOG_LEVEL: 'debug' };
    const server = await processForTest(env);
    const owner = await server.signIn();
    const { url } = await owner.call(api.connectIntegration, { params: { kind: 'automation' } });
    const lastLink = new URL(await linkOn(await linkOn(url)));
    const replies = [await (await fetch(lastLink)).text()];
    const secrets = [stub.grants.keys(), stub.accessTokens.keys(), lastLink.searchParams.values()];
    const known = secrets.flatMap(values => [...values]);
    expect(known).toHaveLength(6);

    const fridge = await addSensorWithHistory(owner);
    const params = { sensorId: fridge.id };
    await owner.call(api.chooseEvent, { params, body: { event: 'lowBattery', sent: true } });
    stub.interfere = async () => 500;
    await fridge.upload([{ at: Date.now(), kind: 'battery', value: 5 }]);
    await server.until(() => server.output.stderr.includes('A delivery failed'));
    stub.interfere = async () => {};
    stub.grants.clear();
    for (const route of [api.listTriggers, api.listIntegrations]) {
      replies.push(JSON.stringify((await owner.send(route)).body));
    }
    await server.stop('SIGTERM');

    const files = readdirSync(folder).map(name => readFileSync(join(folder, name), 'latin1'));
    const everything = [server.output.stdout, server.output.stderr, ...replies, ...files].join();
    expect(known.filter(secret => everything.includes(secret))).toEqual([]);
  },
);
