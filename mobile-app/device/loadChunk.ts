// For the parts of the browser app that are in files of their own.
import { appUpdates } from './appUpdates';

/** The file as the server has it now, which also replaces a cached copy. */
async function runAfresh(src: string) {
    await (await fetch(src, { cache: 'reload' })).blob();
    const script = Object.assign(document.createElement('script'), { src });
    await new Promise((done) => {
        script.onload = script.onerror = done;
        document.head.append(script);
    });
}

/** Expo takes any 200 for the chunk, a wifi sign-in page included, and never asks again. */
export function chunkLoader<Chunk>(load: () => Promise<Chunk>) {
    let arrivedFrom: string | undefined;
    let isSpoiled = false;
    function noteArrival({ target }: Event) {
        // The page's own script is not async.
        if (target instanceof HTMLScriptElement && target.async)
            arrivedFrom = target.src;
    }

    return async () => {
        document.addEventListener('load', noteArrival, true);
        try {
            if (arrivedFrom && isSpoiled) await runAfresh(arrivedFrom);
            const chunk = await load();
            isSpoiled = false;
            return chunk;
        } catch (error) {
            isSpoiled = true;
            // The server may have replaced it with a newer build's.
            appUpdates.takeNow();
            throw error;
        } finally {
            document.removeEventListener('load', noteArrival, true);
        }
    };
}
