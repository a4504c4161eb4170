import { spawn, type StdioOptions } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

/** Starts a server as a process of its own, and waits until it answers. */
export async function startServerProcess(
  args: string[],
  environment: Record<string, string | undefined>,
  stdio: StdioOptions = ['ignore', 'ignore', 'inherit'],
) {
  const child = spawn(process.execPath, args, { env: { PATH: process.env.PATH, ...environment }, stdio });
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  child.on('exit', () => process.off('exit', kill));

  const url = `http://127.0.0.1:${environment.PORT}`;
  while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || child.signalCode)
      throw new Error(`${args.at(-1)} stopped before it answered`);
    await setTimeout(25);
  }
  return { child, url };
}
