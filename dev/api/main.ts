import { runCommand } from '@gabarit/backend/cli/runCommand';
import { stopServerOnSignal } from '@gabarit/backend/startServer';
import { readDevSettings } from './devSettings';
import { printApiSummary } from './printApiSummary';
import { startDevApi } from './startDevApi';

runCommand(async () => {
  const server = await startDevApi(readDevSettings(process.env));
  stopServerOnSignal(server);
  printApiSummary(server.port);
});
