import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import subsetFont from 'subset-font';

/** The Ionicons that the app draws. After a change, run `npm run assets`. */
const ICON_NAMES = [
  'add',
  'alarm',
  'alert-circle',
  'arrow-forward',
  'arrow-up',
  'arrow-up-circle',
  'bandage',
  'book',
  'calendar',
  'card',
  'checkmark',
  'checkmark-circle',
  'chevron-back',
  'chevron-down',
  'chevron-forward',
  'close',
  'construct',
  'document-text',
  'download',
  'ellipse-outline',
  'file-tray-full',
  'hand-left',
  'home',
  'information-circle',
  'lock-closed',
  'lock-open',
  'medkit',
  'open-outline',
  'people',
  'person',
  'phone-portrait',
  'pricetag',
  'remove',
  'repeat',
  'settings-sharp',
  'share-outline',
  'shield-checkmark',
  'stats-chart',
  'sunny',
  'trash',
  'trash-outline',
  'volume-high',
];

const SOURCE_DIRECTORY = join(
  dirname(require.resolve('@expo/vector-icons/package.json')),
  'build/vendor/react-native-vector-icons',
);

/** Writes the font and glyph map of `ICON_NAMES`. The whole set has over 1,300 icons. */
export async function writeIconFont(outputDirectory: string): Promise<void> {
  const sourceFont = await readFile(join(SOURCE_DIRECTORY, 'Fonts/Ionicons.ttf'));
  const sourceGlyphMap: Record<string, number> = JSON.parse(
    await readFile(join(SOURCE_DIRECTORY, 'glyphmaps/Ionicons.json'), 'utf8'),
  );

  const glyphMap: Record<string, number> = {};
  for (const name of ICON_NAMES) {
    const codePoint = sourceGlyphMap[name];
    if (codePoint === undefined) throw new Error(`Ionicons has no icon named "${name}".`);
    glyphMap[name] = codePoint;
  }

  const characters = String.fromCodePoint(...Object.values(glyphMap));
  await writeFile(join(outputDirectory, 'ionicons.ttf'), await subsetFont(sourceFont, characters));
  await writeFile(join(outputDirectory, 'ionicons.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
}
