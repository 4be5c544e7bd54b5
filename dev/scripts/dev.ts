import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { buildApp } from '@sonbit/server/app';
import { SetupError } from '@sonbit/server/test/postgres';
import { exitWithError, openDevContext, PORTS } from './dev-context';
import { startMailbox } from './mailbox';
import { getSampleLanguage } from './sample-language';
import { formatSampleLogins } from './sample-logins';

async function assertPortFree(settingName: string, port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch((cause: unknown) => {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that holds it, or set ${settingName} to another port.`,
      { cause },
    );
  });
  await once(server.close(), 'close');
}

function printInstructions(): void {
  console.log(`
Sonbit is running. Ctrl-C stops it.

  App      http://localhost:${PORTS.EXPO_PORT}
  Mailbox  http://localhost:${PORTS.MAILBOX_PORT}
  API      http://localhost:${PORTS.PORT}
  Phone    Join this computer's network, and scan the QR code below with Expo Go.
           An iPhone also needs an Expo account: see docs/phone-build.md.

${formatSampleLogins(getSampleLanguage())}
`);
}

function startExpo(): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCli, 'start', '--port', String(PORTS.EXPO_PORT)], {
    cwd: new URL('..', import.meta.url),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: `http://localhost:${PORTS.PORT}`,
    },
  });
  // The API and the mailbox run in this process, so they end with Expo.
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

async function startDevelopment(): Promise<void> {
  for (const [settingName, port] of Object.entries(PORTS)) await assertPortFree(settingName, port);
  const app = await buildApp(await openDevContext());
  await startMailbox(PORTS.SMTP_PORT, PORTS.MAILBOX_PORT);
  // All interfaces, so that a phone on the same network can connect.
  await app.listen({ host: '0.0.0.0', port: PORTS.PORT });
  printInstructions();
  startExpo();
}

await startDevelopment().catch(exitWithError);
