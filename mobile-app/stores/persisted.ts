import { createStore, type StoreApi } from 'zustand/vanilla';

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface PersistedStore<T> extends StoreApi<T> {
    /** Takes what another browser tab has stored. */
    reload(): Promise<void>;
    /** Whether the state is as it was read, with no change of ours since. */
    isAsRead(): boolean;
}

interface Options<T> {
    storage: KeyValueStorage;
    key: string;
    initial: T;
    /** Told after each write whether the device kept it. */
    onSave?: (kept: boolean) => void;
}

const FORMAT_VERSION = 1;
const RETRY_SAVE_MS = 5000;

function parseEnvelope(text: string) {
    try {
        const { version, state } = JSON.parse(text);
        return typeof version === 'number' && typeof state === 'object'
            ? { version, state: state as object }
            : null;
    } catch {
        return null;
    }
}

async function read<T>({ storage, key, initial }: Options<T>): Promise<T> {
    const text = await storage.getItem(key);
    if (text === null) return initial;
    const envelope = parseEnvelope(text);
    if (!envelope) {
        // The next save would otherwise destroy what might be recovered.
        await storage.setItem(`${key}.unreadable`, text);
        return initial;
    }
    if (envelope.version > FORMAT_VERSION) {
        throw new Error(
            'A newer version of the app saved this data. Update the app to open it.'
        );
    }
    return { ...initial, ...envelope.state };
}

/**
 * A store that writes every change to the device at once. Unlike zustand's
 * `persist`, a failed read rejects instead of starting empty, and a failed
 * write is reported and tried again.
 */
export async function openPersisted<T extends object>(
    options: Options<T>
): Promise<PersistedStore<T>> {
    const { storage, key, onSave } = options;
    let stored = await read(options);
    const store = createStore<T>(() => stored);
    let retry: ReturnType<typeof setTimeout> | undefined;

    function save() {
        clearTimeout(retry);
        const envelope = { version: FORMAT_VERSION, state: store.getState() };
        storage.setItem(key, JSON.stringify(envelope)).then(
            () => onSave?.(true),
            () => {
                onSave?.(false);
                clearTimeout(retry);
                retry = setTimeout(save, RETRY_SAVE_MS);
            }
        );
    }
    const isAsRead = () => store.getState() === stored;
    store.subscribe(() => isAsRead() || save());

    return {
        ...store,
        isAsRead,
        async reload() {
            stored = await read(options);
            store.setState(stored, true);
        },
    };
}
