import type { Dispatch } from './publisher';

// PostgreSQL takes 8,000 bytes in a NOTIFY. A larger one goes by way of a
// table, and may be overtaken.
const NOTIFY_BYTES = 7_500;
const HINT_WAIT_MS = 25;

/** A hint only says what to fetch again, so it is as true a moment later. */
const isHint = (dispatch: Dispatch) =>
    dispatch.kind === 'event' && dispatch.name.endsWith(':changed');

/**
 * Sends dispatches in order, several to a NOTIFY. With a NOTIFY for each, the
 * one connection that sends them falls ever further behind a busy server.
 */
export function createOutbox(send: (dispatches: Dispatch[]) => void) {
    let waiting: Dispatch[] = [];
    let bytes = 0;
    let soon: NodeJS.Immediate | undefined;
    let later: NodeJS.Timeout | undefined;

    function flush() {
        clearImmediate(soon);
        clearTimeout(later);
        if (waiting.length > 0) send(waiting);
        waiting = [];
        bytes = 0;
        soon = later = undefined;
    }

    function add(dispatch: Dispatch) {
        const size = Buffer.byteLength(`${JSON.stringify(dispatch)},`);
        if (bytes + size > NOTIFY_BYTES) flush();
        waiting.push(dispatch);
        bytes += size;
        if (isHint(dispatch)) later ??= setTimeout(flush, HINT_WAIT_MS);
        else soon ??= setImmediate(flush);
    }

    return { add, flush };
}
