#!/usr/bin/env node
import manifest from '../package.json' with { type: 'json' };
import { backup, restore } from './commands/backup';
import { demo } from './commands/demo';
import { serve } from './commands/serve';
import { SetupError } from './settings';

const USAGE = `Usage: smart-sensor-companion [command]

  (no command)    Run the demo: a household of simulated sensors, in the browser
  serve           Run the server
  backup [FILE]   Copy the database and its key to one file, also while the server runs
  restore FILE    Put a backup into an empty DATA_DIR
  --version       Print the version

Settings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL,
MAIL_FROM, SECRET_KEY, TLS_CERT, TLS_KEY, TRUST_PROXY, LOG_LEVEL, HOME_ASSISTANT_URL,
APPLE_APP_IDS, ANDROID_PACKAGE and ANDROID_FINGERPRINTS.`;

const commands = new Map<string, { run(file?: string): unknown; takesFile?: true }>([
  ['demo', { run: demo }],
  ['--version', { run: () => console.log(manifest.version) }],
  ['serve', { run: serve }],
  ['backup', { run: backup, takesFile: true }],
  ['restore', { run: restore, takesFile: true }],
]);

/** The operator can mend these, and a stack trace would not help. */
const isSetupFault = (error: unknown): error is Error =>
  error instanceof SetupError || (error instanceof Error && 'code' in error);

const [name = 'demo', ...operands] = process.argv.slice(2);
const command = commands.get(name);

if ([name, ...operands].some(word => word === '--help' || word === '-h') || name === 'help') {
  console.log(USAGE);
} else if (!command || operands.length > (command.takesFile ? 1 : 0)) {
  console.error(`Cannot run "${[name, ...operands].join(' ')}".\n\n${USAGE}`);
  process.exitCode = 2;
} else {
  try {
    await command.run(operands[0]);
  } catch (error) {
    console.error(isSetupFault(error) ? error.message || error : error);
    process.exit(1);
  }
}
