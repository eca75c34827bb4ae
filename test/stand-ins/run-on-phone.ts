import { execFileSync } from 'node:child_process';

/** Runs a script in a process of its own, with the stand-ins for native modules. Returns its output. */
export function runOnPhone(script: string, ...args: string[]): string {
  return execFileSync(process.execPath, ['--import', 'tsx', script, ...args], {
    encoding: 'utf8',
    env: { ...process.env, TSX_TSCONFIG_PATH: 'test/stand-ins/tsconfig.phone.json' },
  });
}
