import { on, once } from 'node:events';
import { getBoundingBoxAround } from '@gabarit/core/geometry/boundingBox';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket at /live, which closes after the test. */
export async function openLiveSocket(apiUrl, socketOptions) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/live`, socketOptions);
  const messages = on(socket, 'message', { close: ['close'] });
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  async function readMessage() {
    const { done, value } = await messages.next();
    if (done) throw new Error(`The socket closed with code ${await closeCode}`);
    return JSON.parse(value[0]);
  }

  return {
    socket,
    closeCode,
    readMessage,
    sendMessage: (message) => socket.send(JSON.stringify(message)),
    /** The next message that is not a heartbeat. */
    async readEvent() {
      let message = await readMessage();
      while (message.type === 'heartbeat') message = await readMessage();
      return message;
    },
  };
}

/** Opens a socket that watches 100 m around each position. */
export async function subscribeAround(apiUrl, { token }, positions, socketOptions) {
  const live = await openLiveSocket(apiUrl, socketOptions);
  live.sendMessage({ type: 'authenticate', token });
  live.sendMessage({ type: 'subscribe', boxes: positions.map((position) => getBoundingBoxAround(position, 100)) });
  await live.readEvent();
  return live;
}
