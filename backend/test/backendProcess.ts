import { createHttpApi } from '@muselet/mobile/src/services/api/httpApi';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

export const PROCESS_WAIT_OPTIONS = { timeout: 50_000, interval: 20 };

/** Every required variable but `DATABASE_URL`. A test that sends mail replaces `SMTP_URL`. */
export const PRODUCTION_ENVIRONMENT = {
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Muselet <no-reply@muselet.example>',
  PUBLIC_URL: 'https://muselet.example',
  AUTH_SECRET: 'a-secret-of-at-least-32-characters',
  SIGNUP_ALLOWLIST: '*',
};

/** Runs `npm start` on a free loopback port, in a process group that is killed when the test ends. */
export function spawnBackend(environment: NodeJS.ProcessEnv) {
  const child = spawn('npm', ['start', '--silent', '--no-update-notifier'], {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, ...PRODUCTION_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0', ...environment },
    detached: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const signalGroup = (signal: NodeJS.Signals) => process.kill(-child.pid, signal);

  async function killProcess() {
    if (!hasExited()) signalGroup('SIGKILL');
    await exitCode;
  }
  onTestFinished(killProcess);
  return { child, output, exitCode, hasExited, signalGroup, killProcess };
}

/** Resolves once the production backend listens. */
export async function startBackendProcess(environment: NodeJS.ProcessEnv) {
  const instance = spawnBackend(environment);
  const findUrl = () => /Server listening at ([^"]+)/.exec(instance.output.stdout)?.[1];
  await vi.waitUntil(() => findUrl() !== undefined || instance.hasExited(), PROCESS_WAIT_OPTIONS);
  const url = findUrl();
  if (url === undefined) throw new Error(`The backend exited at start-up: ${instance.output.stderr}`);
  return { ...instance, url, api: createHttpApi(url) };
}
