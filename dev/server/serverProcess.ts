import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

const LISTENING_PATTERN = /listening at (http:[^"]+)/;

/** Runs a Fastify entry point on a free loopback port, until it listens. */
export async function startServerProcess(
  settings: Record<string, string>,
  entryPath = 'server/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      MAIL_FROM: 'Repertoire <sign-in@example.com>',
      SIGN_IN_SECRET: randomUUID(),
      ...settings,
    },
  });
  const exit = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl(chunk) {
      const match = String(chunk).match(LISTENING_PATTERN);
      if (match) {
        child.stdout.off('data', findUrl).resume();
        resolve(match[1]);
      }
    });
    exit.then(([exitCode]) =>
      reject(new Error(`${entryPath} exited with ${exitCode}: ${errorOutput}`)),
    );
  });
  return {
    url,
    pid: child.pid,
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
