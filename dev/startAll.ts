import { runCommand } from '@gabarit/backend/cli/runCommand';
import { stopServerOnSignal } from '@gabarit/backend/startServer';
import { readDevSettings } from './api/devSettings';
import { printApiSummary } from './api/printApiSummary';
import { startDevApi } from './api/startDevApi';
import { spawnExpo } from './spawnExpo';

const { PHONE_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

runCommand(async () => {
  const server = await startDevApi(readDevSettings(process.env));
  const environment = { EXPO_PUBLIC_API_PORT: String(server.port) };
  const bundlers = [
    spawnExpo('phone', ['start', '--dev-client', '--port', PHONE_PORT], environment),
    spawnExpo('preview', ['start', '--web', '--port', PREVIEW_PORT], environment),
  ];
  stopServerOnSignal({
    ...server,
    stopServer() {
      for (const bundler of bundlers) bundler.kill();
      return server.stopServer();
    },
  });
  printApiSummary(server.port);
  console.log(`Browser preview    http://localhost:${PREVIEW_PORT}`);
  console.log(`Development build  http://localhost:${PHONE_PORT}\n`);
});
