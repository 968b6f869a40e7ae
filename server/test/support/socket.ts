import { once } from 'node:events';
import WebSocket from 'ws';
import { LIVE_PATH, registerForPush } from '@sensor-companion/core/api';

export async function openSocket(url) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const closed = new Promise(resolve => socket.once('close', resolve));
  socket.on('error', () => {});
  await once(socket, 'open');
  return { socket, closed, say: message => socket.send(JSON.stringify(message)) };
}

/** A phone's end of the live channel, with all that it has been told in `messages`. */
export async function connectPhone(url, client) {
  const { pushToken } = await client.call(registerForPush);
  const phone = await openSocket(url);
  const messages = [];
  phone.socket.on('message', data => messages.push(JSON.parse(data)));
  phone.say({ type: 'hello', pushToken });
  await once(phone.socket, 'message');
  return { ...phone, pushToken, messages, of: type => messages.filter(each => each.type === type) };
}
