// The socket, the screens and the background task all change the device's notifications.
import { oneAtATime } from '@/store/oneAtATime';

export const inTurn = oneAtATime();
