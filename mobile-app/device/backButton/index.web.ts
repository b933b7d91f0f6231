// A browser's Back cannot be refused, only undone. So each history entry gets
// a number, which tells how far the user has moved and which way.
import type { OnBack, RewindHistory, WatchBack } from './contract';

interface Entry {
    step: number;
    /** Stands behind the first screen, only so that Back stays in the page. */
    spare?: boolean;
}

// A browser says nothing when it has no entry to move to.
const LONGEST_MOVE_MS = 1000;

const push = history.pushState.bind(history);
const replace = history.replaceState.bind(history);
const go = history.go.bind(history);

const handlers: (() => void)[] = [];
/** Where the app is, even while the browser is being brought back to it. */
let here = { entry: { step: 0, ...history.state } as Entry, url: '' };
/** Where the navigators have asked to go. */
let requestedStep: number | null = null;
let onArrival: (() => void) | null = null;

function write(method: typeof push, entry: Entry, url?: string | URL | null) {
    method(entry, '', url);
    here = { entry, url: location.href };
}

/** Makes a move that the navigators never hear of. */
function moveUnseen(steps: number) {
    return new Promise<void>((resolve) => {
        const giveUp = setTimeout(arrive, LONGEST_MOVE_MS);
        function arrive() {
            clearTimeout(giveUp);
            onArrival = null;
            write(replace, here.entry, here.url);
            resolve();
        }
        onArrival = arrive;
        go(steps);
    });
}

function keepAnEntryBehind() {
    if (handlers.length === 0 || here.entry.step > 0 || onArrival) return;
    replace({ ...here.entry, spare: true }, '');
    write(push, { ...here.entry, step: 1 });
}

function onMove(event: PopStateEvent) {
    const entry: Entry | null = event.state;
    // The user has typed a #fragment, which adds an entry.
    if (!entry) return write(replace, { step: here.entry.step + 1 });

    const steps = entry.step - here.entry.step;
    const requested = entry.step === requestedStep;
    requestedStep = null;
    if (onArrival) {
        event.stopImmediatePropagation();
        // A second press can overtake the way back.
        if (steps === 0) onArrival();
        else go(-steps);
    } else if (handlers.length > 0 && !requested && steps !== 0) {
        event.stopImmediatePropagation();
        void moveUnseen(-steps).then(() => steps < 0 && handlers.at(-1)?.());
    } else if (entry.spare && steps === -1) {
        event.stopImmediatePropagation();
        write(replace, { ...here.entry, step: 0 }, here.url);
        go(-1);
    } else {
        write(replace, entry);
        keepAnEntryBehind();
    }
}

export const watchBack: WatchBack = () => {
    write(replace, { ...here.entry, spare: false });
    // React Navigation writes the entries, and has no hook for adding to them.
    history.pushState = (state, _, url) =>
        write(push, { ...state, step: here.entry.step + 1 }, url);
    history.replaceState = (state, _, url) =>
        write(replace, { ...state, step: here.entry.step }, url);
    history.go = (steps = 0) => {
        requestedStep = here.entry.step + steps;
        go(steps);
    };
    window.addEventListener('popstate', onMove);
};

export const onBack: OnBack = (handler) => {
    handlers.push(handler);
    keepAnEntryBehind();
    return () => void handlers.splice(handlers.indexOf(handler), 1);
};

export const rewindHistory: RewindHistory | null = async () => {
    // A browser keeps only its latest entries.
    const behind = Math.min(here.entry.step, history.length - 1);
    const firstStep = here.entry.step - behind;
    write(replace, here.entry, '/');
    here.entry = { step: firstStep };
    if (behind > 0) await moveUnseen(-behind);
    keepAnEntryBehind();
};
