import { SECOND } from '../../time';

const REPEAT_WINDOW_MS = 4 * SECOND;
const LARGEST_ID_STEP = 63;
/** An encryption counter below this is taken for a device that has restarted. */
const RESTART_COUNTER = 100;

/** Tells one device's new packets from repeats and replays. Give it only authenticated packets. */
export function createBthomeFreshness() {
  let last: { at: number; packetId?: number; counter?: number } | null = null;

  return function isFresh(at: number, packet: { packetId?: number; counter?: number }): boolean {
    const { packetId, counter } = packet;
    if (last?.counter !== undefined && counter !== undefined) {
      if (counter <= last.counter && counter >= RESTART_COUNTER) {
        return false;
      }
    }
    if (last?.packetId !== undefined && packetId !== undefined) {
      const step = (packetId - last.packetId) & 0xff;
      if (at - last.at <= REPEAT_WINDOW_MS && (step === 0 || step > LARGEST_ID_STEP)) {
        return false;
      }
    }
    last = { at, packetId, counter };
    return true;
  };
}
