export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(code: number): void;
}

export interface Socket {
  sendText(text: string): void;
  /** The listener receives nothing after this call. */
  close(): void;
}

export interface Sockets {
  openSocket(url: string, listener: SocketListener): Socket;
}
