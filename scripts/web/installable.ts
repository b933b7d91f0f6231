import { MANIFEST_FILE, PAGE_FILE } from '@study-timer-friends/rules';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { THEME_KEY } from '../../mobile-app/device/systemTheme/storedTheme';
import { brand, palettes } from '../../mobile-app/theme';

const icon = (file: string, pixels: number, purpose = 'any') => ({
    src: `/icons/${file}`,
    sizes: `${pixels}x${pixels}`,
    type: 'image/png',
    purpose,
});

const MANIFEST = {
    id: '/',
    name: 'Study Timer Friends',
    // A home screen cuts a longer one short.
    short_name: 'Study Timer',
    description: 'A focus timer for people who study with friends.',
    start_url: '/',
    scope: '/',
    display: 'standalone',
    // The splash screen has one colour for both themes, and white would glare.
    background_color: brand.night,
    theme_color: brand.night,
    icons: [
        icon('192.png', 192),
        icon('512.png', 512),
        icon('maskable.png', 512, 'maskable'),
    ],
};

type Scheme = keyof typeof palettes;

const ground = (scheme: Scheme) =>
    `{ color-scheme: ${scheme}; background: ${palettes[scheme].page}; --ring: ${palettes[scheme].link}; --ring-gap: ${palettes[scheme].page} }`;
const barColour = (scheme: Scheme) =>
    `<meta name="theme-color" media="(prefers-color-scheme: ${scheme})" content="${palettes[scheme].page}" />`;

// The page has the user's theme's colour before any bundle has loaded.
const HEAD = `
<link rel="manifest" href="/${MANIFEST_FILE}" />
<meta name="apple-mobile-web-app-title" content="${MANIFEST.short_name}" />
${barColour('light')}
${barColour('dark')}
<style>
html ${ground('light')}
@media (prefers-color-scheme: dark) { html:not([data-theme='light']) ${ground('dark')} }
html[data-theme='dark'] ${ground('dark')}
</style>
<script>try { document.documentElement.dataset.theme = localStorage.getItem('${THEME_KEY}') ?? 'system' } catch {}</script>
`;

export function addToHead(folder: string, tags: string): void {
    const page = join(folder, PAGE_FILE);
    const html = readFileSync(page, 'utf8');
    writeFileSync(page, html.replace('</head>', `${tags}</head>`));
}

/** Adds the manifest, and the page's colours from the app's theme. */
export function makeInstallable(folder: string): void {
    writeFileSync(join(folder, MANIFEST_FILE), JSON.stringify(MANIFEST));
    addToHead(folder, HEAD);
}
