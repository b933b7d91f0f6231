// What each system would draw on the Lock Screen at this moment.
import { SECOND_MS } from '@study-timer-friends/rules';
import { Platform } from 'react-native';

import { activityKit } from './fakes/activityKit';
import { shade } from './fakes/notificationShade';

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
    return [...activityKit.activities.values()].map(({ state }) => {
        const from = state.progressBar?.elapsedTimer?.startDate;
        // SwiftUI's timer text stays at zero until its interval starts.
        const tickingMs =
            from === undefined ? undefined : Math.max(0, Date.now() - from);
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
    return [...shade.notifications.values()].map(({ title, body, android }) => {
        const from = android?.showChronometer ? android.timestamp : undefined;
        const tickingMs = from === undefined ? undefined : Date.now() - from;
        return drawn(
            [title, body].map((line) => fromHtml(line)),
            tickingMs
        );
    });
}

export const drawnFaces = Platform.OS === 'ios' ? iosFaces : androidFaces;

export function swipeFacesAway() {
    activityKit.activities.clear();
    shade.notifications.clear();
}
