import type { Tier } from '@study-timer-friends/rules';

/** For what the system draws: icon, splash screen and Lock Screen. */
export const brand = {
    primary: '#2C6BED',
    live: '#1BC097',
    night: '#000000',
    onNight: '#F6F6F6',
    quietOnNight: '#B3B3B3',
};

const dark = {
    page: brand.night,
    /** Sheets, on which cards can still be told apart. */
    raised: '#1B1B1B',
    card: '#2E2E2E',
    /** A field or control that sits on a card or a sheet. */
    inset: '#3B3B3B',
    /** The groove of a segmented control, and its chosen part. */
    well: '#2A2A2A',
    thumb: '#4A4A4A',
    divider: '#3B3B3B',
    track: '#3B3B3B',
    backdrop: 'rgba(0, 0, 0, 0.64)',
    text: brand.onNight,
    quiet: brand.quietOnNight,
    faint: '#8F8F92',
    primary: brand.primary,
    onPrimary: '#FFFFFF',
    link: '#8AB0FF',
    positive: '#24CFA4',
    negative: '#FF8F98',
    caution: '#FFC24D',
    pausedPage: '#2A1E05',
    breakPage: '#16264A',
    ownRow: '#16264A',
    breakDigits: brand.onNight,
    onAvatar: '#1F1F33',
    subjects: [
        '#5B93FF',
        '#1BC097',
        '#FF9F45',
        '#FF7EB6',
        '#B592FF',
        '#4FD0EE',
        '#F2D24B',
        '#FF7466',
        '#A3D65C',
        '#C9A27E',
        '#E58BF2',
        '#9FB4CC',
    ],
};

export type Palette = typeof dark;

const light: Palette = {
    page: '#F2F2F7',
    raised: '#F2F2F7',
    card: '#FFFFFF',
    inset: '#E9E9EF',
    well: '#E3E3EA',
    thumb: '#FFFFFF',
    divider: '#E0E0E6',
    track: '#DCDCE3',
    backdrop: 'rgba(0, 0, 0, 0.4)',
    text: '#111114',
    quiet: '#5C5C64',
    faint: '#85858C',
    primary: brand.primary,
    onPrimary: '#FFFFFF',
    link: '#1F58D1',
    positive: '#06705A',
    negative: '#BF1F30',
    caution: '#855200',
    pausedPage: '#FFF0CC',
    // A blue one would pass for the wash of a blue subject.
    breakPage: '#F2F2F7',
    ownRow: '#E1EAFF',
    breakDigits: '#1F58D1',
    onAvatar: '#1F1F33',
    subjects: [
        '#2C6BED',
        '#0A9675',
        '#D96A00',
        '#DB3C88',
        '#8455EB',
        '#0A8FB0',
        '#A68500',
        '#DE3F2F',
        '#5A9410',
        '#96683D',
        '#B23BC4',
        '#5F7896',
    ],
};

export const palettes = { dark, light };

/** A badge's face, its rim, and the mark on it. The same in both themes. */
export const tierColours: Record<Tier, [string, string, string]> = {
    Bronze: ['#D9925B', '#9C5A2B', '#4A2509'],
    Silver: ['#D5DAE1', '#8C95A3', '#39414D'],
    Gold: ['#FFD04D', '#CC9410', '#5C3F00'],
    Platinum: ['#8FE8D5', '#2FA690', '#08473C'],
    Diamond: ['#8CC4FF', '#3579E8', '#0B2E6B'],
    Legend: ['#FF7A8A', '#C42A5A', '#520A22'],
};

/** Grounds for an initial. The same in both themes. */
export const personColours = [
    '#A9C4FF',
    '#8FE3C8',
    '#FFC48F',
    '#FFB0D2',
    '#CDB6FF',
    '#9BE0F2',
    '#F2DE85',
    '#FFABA1',
    '#C3E394',
    '#DDC1A6',
];

/** Follows the id, so that it is the same on every device and after a rename. */
export function personColour(id: string): string {
    const sum = [...id].reduce(
        (total, letter) => total + letter.charCodeAt(0),
        0
    );
    return personColours[sum % personColours.length]!;
}

/** Always white against near-black, to stay legible on any photo. */
export const stickerColours = {
    ink: '#FFFFFF',
    outline: '#111114',
    highlight: brand.live,
    lightPhoto: '#E8E2D6',
    darkPhoto: '#2B3446',
};

export const typeScale = {
    hero: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
    title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
    heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
    figure: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
    strong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
    row: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
    secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
    footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export const metrics = {
    gutter: 16,
    radius: 10,
    sheetRadius: 16,
    rowHeight: 50,
    boardRowHeight: 60,
    touch: 44,
    column: 520,
    /** From this width: a side rail, two columns and dialogs. */
    wide: 900,
    rail: 216,
    font: 'System',
};

/** `colour` is the index that the server keeps for the user's subject. */
export function subjectColour(palette: Palette, colour: number | null): string {
    if (colour === null) return palette.faint;
    return palette.subjects[colour % palette.subjects.length] ?? palette.faint;
}

/** How strongly its subject's colour lies over a running timer's page. */
export const SUBJECT_WASH = 0.12;
