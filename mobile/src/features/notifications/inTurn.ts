// The socket, the screens and the background task all change the device's notifications.
import { Mutex } from 'async-mutex';

const mutex = new Mutex();

export const inTurn = (job: () => Promise<void>) => mutex.runExclusive(job);
