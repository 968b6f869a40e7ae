// npm runs this before it packs the project, also when it installs it from a git URL.
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const npm = (command, cwd) =>
  execSync(`npm ${command}`, { cwd, stdio: ['ignore', process.stderr, process.stderr] });

/**
 * For `install --global GIT_URL`, npm replaces the package's new folder and its dependencies with
 * a link to a temporary clone, which it then deletes. This puts the folder back.
 */
function undoLinkToClone() {
  const { name, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const folder = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), name);
  if (existsSync(folder) && realpathSync(folder) === process.cwd()) {
    rmSync(folder, { recursive: true });
    mkdirSync(folder);
    const wanted = Object.entries(dependencies).map(entry => entry.join('@'));
    npm(`install --global=false --prefix . --no-save --ignore-scripts ${wanted.join(' ')}`, folder);
  }
}

// `npm ci` is how the project's own commands install, and they build what they need themselves.
if (process.env.npm_command !== 'ci') {
  if (!existsSync('node_modules/vite')) {
    await import('./install.mjs');
  }
  await import('./build.mjs');
  if (process.env.npm_config_global && process.env._PACOTE_NO_PREPARE_) {
    undoLinkToClone();
  }
}
