import {
    type AxiosAdapter,
    type AxiosInstance,
    type AxiosResponse,
    create,
    getAdapter,
} from 'axios';
import { type Document, OpenAPIClientAxios } from 'openapi-client-axios';

import type { Clock } from '@/stores/clock';
import type { Outage } from '@/viewModels';

import { Busy, Refusal, Unreachable } from './errors';
import type { Client } from './generated/client';
import definition from './generated/openapi.json';

/** Empty in a browser, where the API serves the app itself. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? '';

// Wifi that is connected but dead never fails by itself.
const TIMEOUT_MS = 10_000;
const BUSY_STATUSES = [408, 429];
const WIFI_SIGN_IN_STATUS = 511;
const SERVER_DOWN = 'The server isn’t answering. Try again soon.';

interface ClientOptions {
    clock: Clock;
    token?: string;
    transport?: AxiosAdapter;
    onOutcome?: (outage: Outage | null) => void;
    onUnauthorised?: (code: string) => void;
    /** With the server's words on which address to use. */
    onShutOut?: (message: string) => void;
}

function isJson({ data }: AxiosResponse): boolean {
    return typeof data === 'object' && data !== null;
}

/** A call that asked for a file has its refusal as bytes too. */
function errorOf({ data, config }: AxiosResponse) {
    const isBytes = config.responseType === 'arraybuffer';
    return (isBytes ? JSON.parse(new TextDecoder().decode(data)) : data).error;
}

/** The API's own, or a proxy's page in its place. Either way the user is online. */
function isServerFailure({ status }: AxiosResponse): boolean {
    return status >= 500 && status !== WIFI_SIGN_IN_STATUS;
}

/** A path at a time, since the library's set-up grows with the square of their number. */
function withOperations(axiosInstance: AxiosInstance): Client {
    for (const [path, operations] of Object.entries(definition.paths)) {
        const part = { ...definition, paths: { [path]: operations } };
        new OpenAPIClientAxios({
            definition: part as Document,
            axiosInstance,
        }).initSync();
    }
    return axiosInstance as Client;
}

/** Every call resolves with the API's own reply, or throws one of ./errors. */
export function createClient(options: ClientOptions): Client {
    const { clock, token, onOutcome, onUnauthorised } = options;
    const transport = options.transport ?? getAdapter('xhr');

    const timedTransport: AxiosAdapter = async (request) => {
        const noteServerTime = clock.timeRequest();
        const reply = await transport(request).catch(() => null);
        // Only the API sends this header, so it also unmasks impostors.
        const serverTime = Number(reply?.headers['x-server-time']);
        const fromApi = serverTime > 0;
        const failing = reply !== null && isServerFailure(reply);
        onOutcome?.(failing ? 'server' : fromApi ? null : 'offline');
        if (!reply || !fromApi)
            throw failing ? new Busy(SERVER_DOWN) : new Unreachable();
        noteServerTime(serverTime, TIMEOUT_MS);
        return reply;
    };

    const client = withOperations(
        create({
            baseURL: API_URL,
            timeout: TIMEOUT_MS,
            headers: token ? { authorization: `Bearer ${token}` } : {},
            validateStatus: null,
            adapter: timedTransport,
        })
    );

    client.interceptors.response.use((reply) => {
        const { status } = reply;
        if (status !== 204 && !isJson(reply)) throw new Unreachable();
        if (status < 300) return reply;
        const { code, message } = errorOf(reply);
        if (isServerFailure(reply) || BUSY_STATUSES.includes(status)) {
            throw new Busy(message, status);
        }
        if (status === 401) onUnauthorised?.(code);
        if (code === 'address_not_allowed') options.onShutOut?.(message);
        throw new Refusal(status, code, message);
    });
    return client;
}
