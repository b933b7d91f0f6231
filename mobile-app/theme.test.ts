import { expect, test } from 'vitest';

import { palettes, personColours, SUBJECT_WASH } from './theme';

function luminance(hex: string): number {
    const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
        const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
        return channel <= 0.04045
            ? channel / 12.92
            : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: [string, string]): number {
    const [darker = 0, lighter = 0] = colours
        .map(luminance)
        .sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

const INKS = [
    'text',
    'quiet',
    'link',
    'positive',
    'negative',
    'caution',
] as const;
const GROUNDS = [
    'page',
    'raised',
    'card',
    'inset',
    'well',
    'ownRow',
    'pausedPage',
    'breakPage',
] as const;

test.each(Object.entries(palettes))(
    '%s: text keeps 4.5:1, and subject colours 3:1',
    (_, palette) => {
        const pairs = [
            ...INKS.flatMap((ink) =>
                GROUNDS.map((ground) => [ink, ground] as const)
            ),
            ['onPrimary', 'primary'],

            ['text', 'track'],
            ['text', 'thumb'],
            ['breakDigits', 'breakPage'],
        ] as const;
        expect(
            pairs.filter(
                ([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5
            )
        ).toEqual([]);
        expect(
            palette.subjects.filter(
                (colour) => contrast(colour, palette.card) < 3
            )
        ).toEqual([]);
    }
);

test('an initial keeps 4.5:1 on every person’s colour', () => {
    const inks = Object.values(palettes).map(({ onAvatar }) => onAvatar);
    expect(
        personColours.filter((colour) =>
            inks.some((ink) => contrast(ink, colour) < 4.5)
        )
    ).toEqual([]);
});

function washed(page: string, colour: string): string {
    const channel = (hex: string, at: number) =>
        parseInt(hex.slice(at, at + 2), 16);
    const mixed = [1, 3, 5].map((at) =>
        Math.round(
            channel(page, at) * (1 - SUBJECT_WASH) +
                channel(colour, at) * SUBJECT_WASH
        )
    );
    return `#${Buffer.from(mixed).toString('hex')}`;
}

test.each(Object.entries(palettes))(
    '%s: text keeps 4.5:1 on a running timer’s page',
    (_, palette) => {
        const faults = palette.subjects.flatMap((colour) =>
            INKS.filter(
                (ink) =>
                    contrast(palette[ink], washed(palette.page, colour)) < 4.5
            ).map((ink) => `${ink} on ${colour}`)
        );
        expect(faults).toEqual([]);
    }
);
