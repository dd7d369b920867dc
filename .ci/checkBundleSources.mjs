// Usage: node .ci/checkBundleSources.mjs EXPORT_DIRECTORY
// Fails when the source map of an exported phone bundle lists a file from dev/ or a development-only package.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^(\.\.)?\/(dev|e2e|backend|routing)\/|node_modules\/(@gabarit\/dev|expo-dev-client|react-native-web|maplibre-gl)/;

/** Proves that the paths have the form that the pattern expects. */
const REQUIRED_SOURCE = '/mobile/src/platform/adapters/GoogleMapView.tsx';

for (const platform of ['android', 'ios']) {
  const bundleDirectory = join(process.argv[2], '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(bundleDirectory, sourceMapName), 'utf8'));

  if (!sources.includes(REQUIRED_SOURCE)) throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}
