// The app's icon font: Material Community Icons, cut down to the ones it shows.
import fullGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

import { filesUnder } from './sourceFiles';

const FULL_FONT = createRequire(import.meta.url).resolve(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'
);
const FONT = 'mobile-app/assets/generated/icons.ttf';
const GLYPHS = 'mobile-app/assets/generated/icons.json';

function codePointOf(name: string): number {
    const codePoint = (fullGlyphs as Record<string, number>)[name];
    if (!codePoint) throw new Error(`There is no icon named "${name}".`);
    return codePoint;
}

/** The two files as they should be. `tsc` refuses an icon that they lack. */
async function cutFont(added: string[]) {
    const source = filesUnder('mobile-app')
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => readFileSync(file, 'utf8'))
        .join();
    const listed = Object.keys(JSON.parse(readFileSync(GLYPHS, 'utf8')));
    const glyphs = Object.fromEntries(
        [...listed, ...added]
            .sort()
            .map((name) => [name, codePointOf(name)] as const)
            .filter(([name]) => new RegExp(`['"]${name}['"]`).test(source))
    );
    return Object.entries({
        [GLYPHS]: Buffer.from(`${JSON.stringify(glyphs, null, 4)}\n`),
        [FONT]: await subsetFont(
            readFileSync(FULL_FONT),
            String.fromCodePoint(...Object.values(glyphs))
        ),
    });
}

export async function writeIconFont(added: string[]) {
    for (const [file, content] of await cutFont(added)) {
        writeFileSync(file, content);
    }
}

export async function checkIconFont() {
    for (const [file, content] of await cutFont([])) {
        if (content.equals(readFileSync(file))) continue;
        throw new Error(
            `${file} does not match the icons in use. Run: npm run generate:icons`
        );
    }
}
