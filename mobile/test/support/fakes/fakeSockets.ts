/** Sockets that stay connecting until a test plays the server's side. */
export function createFakeSockets() {
  const openedSockets = [];
  return {
    openedSockets,
    openSocket(url, listener) {
      const socket = {
        url,
        sentMessages: [],
        isClosed: false,
        sendText: (text) => void socket.sentMessages.push(JSON.parse(text)),
        close: () => void (socket.isClosed = true),
        emitMessage: (message) => listener.onMessage(JSON.stringify(message)),
        emitClose: (code = 1006) => listener.onClose(code),
        confirmSubscription: () =>
          socket.emitMessage({ type: 'subscribed', requestId: socket.sentMessages.at(-1).requestId }),
        acceptConnection() {
          listener.onOpen();
          socket.confirmSubscription();
        },
      };
      openedSockets.push(socket);
      return socket;
    },
  };
}
