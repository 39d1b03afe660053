// Everything that a service may use, handed in at start-up.
import type { SmsSender } from '../platform/smsSender';
import type { Clock } from '../platform/clock';
import type { Database } from '../platform/db/database';
import type { App } from '../platform/http/appType';
import type { Log } from '../platform/log';
import type { MediaStore } from './media/mediaStore';
import type { InboxWriter } from './inbox/inboxWriter';
import type { LiveEvents } from './liveEvents';
import type { Peers } from '../platform/peers';
import type { Settings } from '../platform/settings';

export type { Clock, LiveEvents };

export interface Context {
  database: Database;
  clock: Clock;
  settings: Settings;
  log: Log;
  sms: SmsSender;
  media: MediaStore;
  inbox: InboxWriter;
  live: LiveEvents;
  peers: Peers;
}

/** How a feature adds its routes. */
export type Routes = (app: App, context: Context) => void | Promise<void>;
