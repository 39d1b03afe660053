// Chooses the SMS sender, the media store and the push gateway, for a server or a command.
import { Server } from 'socket.io';
import { webhookPushGateway } from '../features/notifications/pushWebhook';
import type { Context } from '../model/context';
import { inboxWriter } from '../model/inbox/inboxWriter';
import { localPushGateway } from '../model/inbox/pushGateway';
import { liveEventsOn } from '../model/liveEvents';
import { folderMediaStore, mediaFolder } from '../model/media/mediaStore';
import { noPeers } from '../platform/peers';
import { smsSenderFor } from '../platform/smsSender';

type Parts = Omit<Context, 'sms' | 'media' | 'inbox'> & Partial<Pick<Context, 'sms' | 'media'>>;

export function createContext({ sms, media, ...parts }: Parts): Context {
  const { settings, clock, log, live } = parts;
  const local = localPushGateway(live);
  return {
    ...parts,
    sms: sms ?? smsSenderFor(settings, log),
    media: media ?? folderMediaStore(mediaFolder(settings)),
    inbox: inboxWriter(clock, settings.pushWebhookUrl ? webhookPushGateway(local) : local),
  };
}

/** No app is connected to a command. They learn of its work from their inbox, or by a push. */
export const contextWithoutApps = (parts: Omit<Parts, 'live' | 'peers'>) =>
  createContext({ ...parts, live: liveEventsOn(new Server(), noPeers), peers: noPeers });
