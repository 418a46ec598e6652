import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs Expo's command line without letting it call home. */
export function expo(args: string[], cwd = 'mobile'): void {
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
