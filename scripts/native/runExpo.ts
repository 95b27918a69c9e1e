import { execFileSync } from 'node:child_process';

export function runExpo(expoArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
