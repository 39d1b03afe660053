// `nearby serve`: runs the server until it is told to stop.
import { networkInterfaces } from 'node:os';
import type { Command } from 'commander';
import type { Context } from '../../model/context';
import { prepareDataFolder } from '../../platform/dataFolder';
import { isPrivate } from '../../platform/http/addresses';
import type { Repeating } from '../../platform/repeat';
import { readSettings, type Settings } from '../../platform/settings';

function networkUrls(port: string): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal, address }) => family === 'IPv4' && !internal && isPrivate(address))
    .map(({ address }) => `http://${address}:${port}`);
}

function welcome(url: string, settings: Settings): string {
  const lines = [`Nearby is running. Open ${url}/app/`, `Moderators: ${url}/console/`];
  if (settings.lan) {
    lines.push(...networkUrls(new URL(url).port).map((lan) => `On your network: ${lan}/app/`));
  }
  if (settings.local) lines.push('Sign in with any mobile number and the code 123456.');
  else if (!settings.smsWebhookUrl) lines.push('Nobody can sign in until SMS_WEBHOOK_URL is set.');
  if (!settings.local && !settings.contactEmail) {
    lines.push(
      'Set CONTACT_EMAIL: people cannot reach you without it, and the app stores ask for it.',
    );
  }
  return lines.join('\n');
}

export async function serveUntilStopped(
  settings: Settings,
  notes: string[] = [],
  startChore?: (context: Context) => Promise<Repeating>,
): Promise<void> {
  // Ctrl-C reaches this process twice when npm started it, so every signal means the same.
  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await prepareDataFolder(settings.dataDir);
  await (await import('../../model/places/towns/indexFile')).prepareTowns(settings);
  const { startServer } = await import('../server');
  const server = await startServer(settings);
  const chore = await startChore?.(server.context);
  console.log([welcome(server.url, settings), ...notes].join('\n'));
  await stopRequested;
  await chore?.stop();
  await server.close();
  process.exit(0);
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the API, the web app and the moderator console')
    .option('--local', 'for trying it out: log codes, accept 123456, answer only this machine')
    .option('--lan', 'with --local, answer private addresses too, such as a phone on your network')
    .action((flags) => serveUntilStopped(readSettings(process.env, flags)));
}
