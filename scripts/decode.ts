import { parseArgs } from 'node:util';
import { describeAdvertisement } from '@sensor-companion/core/protocols';

const usage = 'Usage: npm run -s decode -- HEX [--key KEY] [--mac ADDRESS]';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { key: { type: 'string' }, mac: { type: 'string' } },
  });
  if (positionals.length === 0) {
    throw new Error(usage);
  }
  console.log(JSON.stringify(describeAdvertisement(positionals.join(' '), values)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
