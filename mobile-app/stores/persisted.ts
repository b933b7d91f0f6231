import { createStore, type StoreApi } from 'zustand/vanilla';

import { logFault } from '@/log';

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
    /** Resolves when the latest write has been kept, or has failed. */
    saved(): Promise<void>;
}

/** Turns one version's state into the next's. It declares what it reads. */
export type Migration = (state: never) => object;

interface Options<T> {
    storage: KeyValueStorage;
    key: string;
    /** Also fills in any field that an older version did not have. */
    initial: T;
    /** In order, from version 1. Adding one raises the store's version. */
    migrations: Migration[];
    /** Told after each write whether the device kept it. */
    onSave?: (kept: boolean) => void;
}

const RETRY_SAVE_MS = 5000;

const versionOf = (migrations: Migration[]) => migrations.length + 1;

function parseEnvelope(text: string) {
    try {
        const { version, state } = JSON.parse(text);
        return typeof version === 'number' && typeof state === 'object' && state
            ? { version, state: state as object }
            : null;
    } catch {
        return null;
    }
}

async function read<T>(options: Options<T>): Promise<T> {
    const { storage, key, initial, migrations } = options;
    const text = await storage.getItem(key);
    if (text === null) return initial;
    const envelope = parseEnvelope(text);
    if (!envelope) {
        // The next save would otherwise destroy what might be recovered.
        await storage.setItem(`${key}.unreadable`, text);
        return initial;
    }
    if (envelope.version > versionOf(migrations)) {
        throw new Error(
            'A newer version of the app saved this data. Update the app to open it.'
        );
    }
    const state = migrations
        .slice(envelope.version - 1)
        .reduce((older, migrate) => migrate(older as never), envelope.state);
    return { ...initial, ...state };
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
    const version = versionOf(options.migrations);
    let stored = await read(options);
    const store = createStore<T>(() => stored);
    // Logged once, since saving the log may be what fails.
    let failing = false;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let saving = Promise.resolve();

    function save() {
        clearTimeout(retry);
        const envelope = { version, state: store.getState() };
        saving = storage.setItem(key, JSON.stringify(envelope)).then(
            () => {
                failing = false;
                onSave?.(true);
            },
            (error) => {
                if (!failing) logFault(`Saving the ${key}`, error);
                failing = true;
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
        saved: () => saving,
        async reload() {
            stored = await read(options);
            store.setState(stored, true);
        },
    };
}
