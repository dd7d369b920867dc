import type { Server } from 'node:http';
import type { Dependencies } from '../dependencies';

export interface LiveServer {
  close(): Promise<void>;
}

export async function attachLiveServer(_httpServer: Server, _dependencies: Dependencies): Promise<LiveServer> {
  return { close: async () => {} };
}
