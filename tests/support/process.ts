import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const CLI = path.resolve('dist/server/cli.js');

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'weather-test-'));

export type BackendProcess = Awaited<ReturnType<typeof spawnBackend>>;

/** The built backend in its own process. `serve` must be given a stand-in, to stay on loopback. */
export async function spawnBackend(
  verb: 'serve' | 'demo',
  env: Record<string, string> = {},
  cli = CLI,
) {
  if (verb === 'serve' && !env.OPEN_METEO_URL) throw new Error('Set OPEN_METEO_URL');
  const scratch = scratchFolder();
  const child = spawn(process.execPath, [cli, verb], {
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: scratch, ...env },
  });
  const exited = once(child, 'close').finally(() => rmSync(scratch, { recursive: true }));
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running at (\S+)/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
