import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { AUDIO_FOLDER, CONTENT_DB } from '../content/paths';
import { filesIn } from '../content/sources';
import { exportFolder } from './paths';

const MOST_MEGABYTES = 200;

/** The font files behind the imports of theme/fonts.ts, which only the bundler can load. */
function fontFiles(): string[] {
  const cuts = [...readFileSync('theme/fonts.ts', 'utf8').matchAll(/'(@expo-google-fonts\/.+)'/g)];
  return [
    ...cuts.flatMap(([, cut]) => filesIn(dirname(require.resolve(cut))).filter((file) => file.endsWith('.ttf'))),
    require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf'),
  ];
}

/** An export names each asset after its digest. */
const digestOf = (file: string): string => createHash('md5').update(readFileSync(file)).digest('hex');

/** Checks that each platform's export holds the database, every clip and every font, within the size limit. */
const wanted = [CONTENT_DB, ...filesIn(AUDIO_FOLDER), ...fontFiles()];
for (const platform of process.argv.slice(2)) {
  const folder = exportFolder(platform);
  const { bundle, assets }: { bundle: string; assets: { path: string }[] } = JSON.parse(
    readFileSync(join(folder, 'metadata.json'), 'utf8'),
  ).fileMetadata[platform];
  const files = [...new Set([bundle, ...assets.map(({ path }) => path)])]
    .map((path) => join(folder, path))
    .filter(existsSync);
  const held = new Set(files.map((file) => basename(file)));
  const missing = wanted.filter((file) => !held.has(digestOf(file)));
  const megabytes = files.reduce((total, file) => total + statSync(file).size, 0) / 1e6;
  console.log(
    `${platform}: ${wanted.length - missing.length} of ${wanted.length} assets, ${megabytes.toFixed(1)} MB in all`,
  );
  for (const file of missing) console.error(`${platform} lacks ${file}`);
  if (missing.length > 0 || megabytes > MOST_MEGABYTES) process.exitCode = 1;
}
