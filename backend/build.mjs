import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const outputDirectory = join(import.meta.dirname, 'dist');

/** The workspaces are TypeScript source, so they are bundled. Every other package loads from node_modules. */
const externalPackagesPlugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@gabarit/') ? undefined : { external: true },
    );
  },
};

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { server: './src/server.ts', worker: './src/routing/workerTasks.ts' },
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  plugins: [externalPackagesPlugin],
  logLevel: 'info',
});
