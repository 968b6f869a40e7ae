import type { WebSocket } from '@fastify/websocket';
import type { PushService, ServerMessage } from '@sensor-companion/core/api';
import type { Caller } from '../http/handle';

/** A phone that reads this slowly is cut off, and catches up when it connects again. */
const MOST_UNSENT_BYTES = 1024 * 1024;

export interface Phone extends Pick<Caller, 'accountId' | 'userId' | 'deviceId'> {
  socket: WebSocket;
}

export function tell(phones: Iterable<Phone>, message: ServerMessage) {
  const text = JSON.stringify(message);
  for (const { socket } of phones) {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }
}

function createIndex(keyOf: (phone: Phone) => string) {
  const groups = new Map<string, Set<Phone>>();
  return {
    of: (key: string): Phone[] => [...(groups.get(key) ?? [])],
    add: (phone: Phone) => groups.set(keyOf(phone), new Set(groups.get(keyOf(phone))).add(phone)),
    remove(phone: Phone) {
      const group = groups.get(keyOf(phone));
      if (group?.delete(phone) && group.size === 0) {
        groups.delete(keyOf(phone));
      }
    },
  };
}

export type Phones = ReturnType<typeof createPhones>;

/** The phones whose sockets end at this server. */
export function createPhones() {
  const byAccount = createIndex(phone => phone.accountId);
  const byUser = createIndex(phone => phone.userId);
  const push: Pick<PushService, 'send'> = {
    send: async (userIds, notification) =>
      tell(userIds.flatMap(byUser.of), { type: 'notification', notification }),
  };
  return {
    push,
    ofAccount: byAccount.of,
    ofDevice: (accountId: string, deviceId: string) =>
      byAccount.of(accountId).filter(phone => phone.deviceId === deviceId),
    add(phone: Phone) {
      for (const index of [byAccount, byUser]) {
        index.add(phone);
        phone.socket.once('close', () => index.remove(phone));
      }
    },
  };
}
