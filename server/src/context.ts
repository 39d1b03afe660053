// Everything that a service may use, handed in at start-up.
import type { SmsSender } from './auth/smsSender';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Log } from './log';
import type { MediaStore } from './media/mediaStore';
import type { PushGateway } from './notifications/pushGateway';
import type { LiveEvents } from './realtime/liveEvents';
import type { Peers } from './realtime/peers';
import type { Settings } from './settings';

export type { Clock, LiveEvents };

export interface Context {
  database: Database;
  clock: Clock;
  settings: Settings;
  log: Log;
  sms: SmsSender;
  media: MediaStore;
  push: PushGateway;
  live: LiveEvents;
  peers: Peers;
}
