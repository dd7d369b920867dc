import type { Sockets } from '../sockets';

export function createNativeSockets(): Sockets {
  return {
    openSocket(url, listener) {
      const socket = new WebSocket(url);
      socket.onopen = () => listener.onOpen();
      socket.onmessage = (event) => listener.onMessage(event.data);
      socket.onclose = (event) => listener.onClose(Number(event.code));
      // A close event follows every error.
      socket.onerror = () => {};
      return {
        sendText: (text) => socket.send(text),
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
