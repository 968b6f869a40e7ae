import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export function temporaryFolder() {
  const path = mkdtempSync(join(tmpdir(), 'sensor-companion-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** For programs that cannot take port 0. */
export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise(resolve => probe.close(resolve));
  return port;
}

/** Starts a program and collects what it writes. */
export function startProcess(command, args, options = {}) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  let running = true;
  const ended = new Promise(resolve => {
    child.on('error', error => (output.stderr += error.message));
    child.on('close', (code, signal) => {
      running = false;
      resolve({ code, signal, ...output });
    });
  });

  return {
    pid: child.pid,
    output,
    ended,
    /** Gives the first truthy result of `look`, and fails if the program ends before that. */
    async until(look) {
      for (
        const deadline = Date.now() + 120_000;
        running && Date.now() < deadline;
        await sleep(10)
      ) {
        const found = await Promise.resolve(look()).catch(() => undefined);
        if (found) {
          return found;
        }
      }
      child.kill('SIGKILL');
      throw new Error(`${command} ended or timed out:\n${output.stderr.slice(-2000)}`);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
