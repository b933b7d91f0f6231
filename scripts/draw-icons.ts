// Draws the app's icons into mobile-app/assets and public: `npx tsx scripts/draw-icons.ts`.
import { fileURLToPath } from 'node:url';

import { launchChromium } from '../e2e/support/browser';
import { brand } from '../mobile-app/theme';

const ASSETS = new URL('../mobile-app/assets/', import.meta.url);
// Android tints a notification icon by its alpha, and asks for pure white.
const WHITE = '#FFFFFF';

interface Icon {
    file: string;
    pixels: number;
    /** The share of the picture's width that the mark's box takes. */
    fill: number;
    ink: string;
    accent: string;
    ground?: { colour: string; radius: string };
}

/** A stopwatch whose ring is three quarters run, in a box 100 wide. */
function mark({ ink, accent }: Icon): string {
    return `
        <g fill="none" stroke="${ink}" stroke-linecap="round">
            <circle cx="50" cy="56" r="35" stroke-width="13" opacity="0.28" />
            <path d="M50 21 A35 35 0 1 1 15 56" stroke-width="13" />
            <path d="M41 5 H59" stroke-width="8" />
            <path d="M50 56 L62 43" stroke-width="9" />
        </g>
        <circle cx="15" cy="56" r="9.5" fill="${accent}" />`;
}

function page(icon: Icon): string {
    const { colour, radius } = icon.ground ?? { colour: 'none', radius: '0' };
    const side = 100 / icon.fill;
    const corner = (100 - side) / 2;
    return `
        <body style="margin: 0">
            <svg viewBox="${corner} ${corner} ${side} ${side}"
                style="display: block; background: ${colour}; border-radius: ${radius}">
                ${mark(icon)}
            </svg>
        </body>`;
}

const onBlue = { ink: WHITE, accent: brand.live };
const inBlue = { ink: brand.primary, accent: brand.live };
const blue = (radius: string) => ({ colour: brand.primary, radius });
const webIcon = (
    name: string,
    pixels: number,
    fill: number,
    radius: string
): Icon => ({
    file: `../public/icons/${name}`,
    pixels,
    fill,
    ...onBlue,
    ground: blue(radius),
});

const ICONS: Icon[] = [
    { file: 'icon.png', pixels: 1024, fill: 0.7, ...onBlue, ground: blue('0') },
    // Launchers crop this to a circle of as little as 61% of its width.
    { file: 'adaptive-icon.png', pixels: 1024, fill: 0.48, ...onBlue },
    {
        file: 'favicon.png',
        pixels: 96,
        fill: 0.78,
        ...onBlue,
        ground: blue('22%'),
    },
    {
        file: 'notification-icon.png',
        pixels: 96,
        fill: 0.92,
        ink: WHITE,
        accent: WHITE,
    },
    { file: 'splash-icon.png', pixels: 1024, fill: 0.8, ...inBlue },
    // An activity may not start with an image over 4 kB, or larger than its slot.
    { file: 'liveActivity/mark.png', pixels: 90, fill: 1, ...inBlue },
    { file: 'liveActivity/island.png', pixels: 36, fill: 1, ...inBlue },
    webIcon('192.png', 192, 0.7, '22%'),
    webIcon('512.png', 512, 0.7, '22%'),
    // Launchers crop this to a circle of as little as 80% of its width.
    webIcon('maskable.png', 512, 0.6, '0'),
    // An iPhone rounds the corners itself, and paints clear ones black.
    webIcon('apple-touch.png', 180, 0.7, '0'),
];

const browser = await launchChromium();
const tab = await browser.newPage();
for (const icon of ICONS) {
    await tab.setViewportSize({ width: icon.pixels, height: icon.pixels });
    await tab.setContent(page(icon));
    await tab.screenshot({
        path: fileURLToPath(new URL(icon.file, ASSETS)),
        omitBackground: true,
    });
    console.log(`Drew ${icon.file}`);
}
await browser.close();
