// What each system would draw on the Lock Screen at this moment.
import { SECOND_MS } from '@study-timer-friends/rules';
import { Platform } from 'react-native';

import { activityKit } from './fakes/activityKit';
import { centre } from './fakes/notificationCentre';
import { facesInShade, shade } from './fakes/notificationShade';

export interface DrawnFace {
    text: string;
    ticking: boolean;
    shownMs: number;
}

function drawn(lines: (string | undefined)[], tickingMs?: number): DrawnFace {
    const text = lines.filter(Boolean).join('\n');
    if (tickingMs !== undefined)
        return { text, ticking: true, shownMs: tickingMs };

    const digits = /\d+(:\d\d)+/.exec(text)?.[0] ?? 'NaN';
    const seconds = digits
        .split(':')
        .reduce((sum, part) => sum * 60 + Number(part), 0);
    return { text, ticking: false, shownMs: seconds * SECOND_MS };
}

function iosFaces(): DrawnFace[] {
    const showing = [...activityKit.activities.values()].filter(
        ({ swipedAway }) => !swipedAway
    );
    return showing.map(({ state }) => {
        const { date: to, elapsedTimer } = state.progressBar ?? {};
        const from = elapsedTimer?.startDate;
        const ms = from ? Date.now() - from : to && to - Date.now();
        // SwiftUI's timer text stays at zero outside its interval.
        const tickingMs = ms && Math.max(0, ms);
        return drawn([state.title, state.subtitle], tickingMs);
    });
}

/** As the library does, with Android's Html.fromHtml. */
function fromHtml(html = ''): string {
    return html
        .replace(/<[^>]*>/g, '')
        .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}

function androidFaces(): DrawnFace[] {
    return facesInShade().map(({ title, body, android }) => {
        const zeroAt = android?.showChronometer ? android.timestamp : undefined;
        // Counting down, it runs on below zero.
        const down = android?.chronometerDirection === 'down';
        const tickingMs =
            zeroAt && (down ? zeroAt - Date.now() : Date.now() - zeroAt);
        return drawn(
            [title, body].map((line) => fromHtml(line)),
            tickingMs
        );
    });
}

export const drawnFaces = Platform.OS === 'ios' ? iosFaces : androidFaces;

export function swipeFacesAway() {
    for (const activity of activityKit.activities.values())
        activity.swipedAway = true;
    shade.notifications.clear();
}

/** The titles of the notifications that are showing, whichever library posted them. */
export const shownTitles = () => [
    ...[...centre.delivered.values()].map(({ content }) => content.title),
    ...[...shade.notifications.values()]
        .filter((shown) => !facesInShade().includes(shown))
        .map(({ title }) => fromHtml(title)),
];
