import type { FastifyInstance } from 'fastify';
import { type AddressInfo, isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';

import { openDatabase } from '@/db/database';
import { buildServer } from '@/server';

import { serveBrowserApp } from './browserApp';
import { refuseUnsafeExposure } from './exposure';
import { openOperatorDoor } from './operatorDoor';
import type { Settings } from './settings';
import { drain, stopSignal } from './shutdown';
import { describeStorage, openStorage } from './storage';
import { print } from './terminal';

// The bundle sits as deep in the package as this file, so one path serves both.
const BROWSER_APP = fileURLToPath(
    new URL('../../../mobile-app/dist/web', import.meta.url)
);

const SIGN_IN_NOTES = {
    fixed: 'The sign-in code is always 000000.',
    terminal: 'SMTP_URL is not set, so sign-in codes are printed here.',
    smtp: 'Sign-in codes are sent by e-mail.',
};

export interface ServeOptions {
    apiOnly: boolean;
    inMemory: boolean;
    demo: boolean;
    allowInsecureSignIn: boolean;
}

function chooseCodeDelivery(settings: Settings, inMemory: boolean) {
    const { SMTP_URL: url, MAIL_FROM: from } = settings;
    if (inMemory) return { kind: 'fixed' } as const;
    return url
        ? ({ kind: 'smtp', url, from } as const)
        : ({ kind: 'terminal', print } as const);
}

async function listen(app: FastifyInstance, { HOST, PORT }: Settings) {
    try {
        await app.listen({ host: HOST, port: PORT });
    } catch (error) {
        const { code, syscall, message } = error as NodeJS.ErrnoException;
        if (!syscall) throw error;
        throw new Error(
            code === 'EADDRINUSE'
                ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
                : `Cannot listen on HOST=${HOST}, PORT=${PORT}: ${message}.`
        );
    }
    const { port } = app.server.address() as AddressInfo;
    return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

/** Serves until the process is told to stop. */
export async function serve(settings: Settings, options: ServeOptions) {
    const inMemory = options.inMemory || options.demo;
    const codeDelivery = chooseCodeDelivery(settings, inMemory);
    if (!options.allowInsecureSignIn) {
        refuseUnsafeExposure(settings.HOST, codeDelivery.kind);
    }
    const database = inMemory
        ? await openDatabase({ kind: 'memory' })
        : await openStorage(settings);
    // The samples' addresses are at example.com.
    const allowedAddresses = options.demo
        ? undefined
        : settings.ALLOWED_EMAIL_DOMAINS;
    let app: FastifyInstance | undefined;
    let closeDoor: (() => Promise<void>) | undefined;
    try {
        app = await buildServer({
            database,
            clock: Date.now,
            codeDelivery,
            trustProxy: settings.TRUST_PROXY?.join(','),
            logger: { level: settings.LOG_LEVEL },
            demo: options.demo,
            allowedAddresses,
            contactEmail: settings.CONTACT_EMAIL,
            addressKey: settings.ADDRESS_HASH_KEY,
        });
        if (!options.apiOnly) await serveBrowserApp(app, BROWSER_APP);
        if (!inMemory && !settings.DATABASE_URL)
            closeDoor = await openOperatorDoor(database, settings.DATA_DIR);
        const stopped = stopSignal();
        const url = await listen(app, settings);
        print(`Study Timer Friends is running at ${url}`);
        print(
            inMemory
                ? 'Nothing is stored.'
                : `Data is kept in ${describeStorage(settings)}.`
        );
        print(SIGN_IN_NOTES[codeDelivery.kind]);
        if (!allowedAddresses)
            print(
                'ALLOWED_EMAIL_DOMAINS is not set, so anyone who can reach this server can sign up.'
            );
        if (options.demo) {
            print(
                'demo@example.com with code 000000 is a sample account, and its classmates are samples too.'
            );
        }
        await stopped;
    } finally {
        await closeDoor?.();
        if (app) await drain(app);
        await database.close();
    }
}
