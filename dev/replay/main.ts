import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { runCommand } from '@gabarit/backend/cli/runCommand';
import { routePlanSchema } from '@gabarit/core/schemas/routePlan';
import { z } from 'zod';
import { parseGpxTrace } from './parseGpxTrace';
import { replayTrace } from './replayTrace';

async function parseFile<Content>(path: string, parseText: (text: string) => Content): Promise<Content> {
  try {
    // npm runs a script in the repository's root, and names the caller's directory in INIT_CWD.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
    return parseText(new TextDecoder().decode(bytes));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`Cannot read "${path}": ${reason}`, { cause: error });
  }
}

runCommand(async () => {
  const paths = process.argv.slice(2);
  if (paths.length !== 2) throw new Error('Usage: npm run replay:trace -- ROUTE.json TRACE.gpx');
  const plan = await parseFile(paths[0], (text) => routePlanSchema.parse(JSON.parse(text)));
  const fixes = await parseFile(paths[1], parseGpxTrace);
  for (const event of replayTrace(plan, fixes)) console.log(JSON.stringify(event));
});
