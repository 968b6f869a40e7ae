import { listIntegrations } from '@sensor-companion/core/api';
import type { Feature } from '../feature';
import { serveAutomation } from './automation';
import { serveConnecting } from './connect';
import { createCourier } from './courier';
import { createGateway } from './gateway';
import { createHomeAssistant } from './homeAssistant';
import { findIntegrations, toWireIntegration } from './store';
import { createIntegrationTables } from './tables';
import { serveThermostat } from './thermostat';

export const integrationsFeature: Feature = {
  migrations: { '060-integrations': createIntegrationTables },
  register(server) {
    const { handle, database, hooks, settings, clock } = server;
    const address = settings.homeAssistantUrl;
    const providers = address ? createHomeAssistant(address, clock) : undefined;
    const gateway = createGateway(server, providers);
    const courier = createCourier(server, gateway);
    server.onClose(courier.stop);

    const thermostat = serveThermostat(server, gateway, courier);
    const automation = serveAutomation(server, gateway, courier);
    serveConnecting(server, gateway, thermostat.onConnected);
    handle(listIntegrations, async ({ caller }) => ({
      available: providers !== undefined,
      integrations: (await findIntegrations(database.db, caller.accountId)).map(toWireIntegration),
    }));
    if (!providers) {
      return;
    }

    server.app.addHook('onReady', async () => courier.start());
    hooks.readingsStored.add(async (tx, { sensor, samples }) => {
      await thermostat.onReadings(tx, sensor, samples);
      await automation.onReadings(tx, sensor, samples);
    });
    hooks.alertRaised.add((tx, { sensor, notification }) =>
      automation.onAlert(tx, sensor, notification),
    );
    hooks.accountRemoved.add(async (tx, { accountId }) => {
      for (const integration of await findIntegrations(tx.db, accountId)) {
        tx.afterCommit(() => gateway.release(integration));
      }
    });
  },
};
