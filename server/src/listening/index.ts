import { reportListening } from '@sensor-companion/core/api';
import { SECOND, type Stop } from '@sensor-companion/core/time';
import type { Feature, Server } from '../feature';
import { dropLapsedReports, takeReport } from './reports';
import { createListeningTables } from './tables';

const SWEEP_MS = 15 * SECOND;

/** Notices the phones that stopped reporting. It runs only while some phone listens. */
async function sweepLapsedReports(server: Server) {
  const { database, clock } = server;
  let stopTimer: Stop | null = null;
  let sweeping = Promise.resolve();

  async function sweep() {
    const accounts = await database.db
      .selectFrom('listeners')
      .select(({ fn }) => ['accountId', fn.min('expiresAt').as('expiresAt')])
      .groupBy('accountId')
      .execute();
    for (const { accountId } of accounts.filter(({ expiresAt }) => expiresAt <= clock.now())) {
      await database.transaction(tx => dropLapsedReports(server, tx, accountId));
    }
    if (accounts.length > 0) {
      arm();
    }
  }

  function arm() {
    stopTimer ??= clock.after(SWEEP_MS, () => {
      stopTimer = null;
      sweeping = sweeping.then(sweep).catch((error: unknown) => {
        server.log.error(error, 'Could not drop lapsed listening reports');
        arm();
      });
    });
  }

  // Awaited, so that after a long stop no sensor is judged silent on the word of a phone long gone.
  await sweep();
  // A first report changes its sensor, so this arms every server, not only the one that took it.
  const unsubscribe = database.subscribe(arm);
  server.onClose(async () => {
    unsubscribe();
    await sweeping;
    stopTimer?.();
  });
}

export const listeningFeature: Feature = {
  migrations: { '025-listening': createListeningTables },
  async register(server) {
    server.handle(reportListening, ({ caller, body }) =>
      server.database.transaction(tx => takeReport(server, tx, caller, body)),
    );
    await sweepLapsedReports(server);
  },
};
