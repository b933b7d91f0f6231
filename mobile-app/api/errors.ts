import { logFault } from '@/log';

/** The API answered, and sending the same call again will not change that. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string
    ) {
        super(message);
    }
}

/** No reply, or one that was not the API's, such as a wifi sign-in page. */
export class Unreachable extends Error {
    constructor() {
        super(
            'This needs a connection. Check your wifi or data and try again.'
        );
    }
}

/** The server is failing, or has asked us to come back later. */
export class Busy extends Error {
    constructor(
        message: string,
        readonly status?: number
    ) {
        super(message);
    }
}

/** Anything else that a call throws is a fault in the app itself. */
export function isAppFault(error: unknown): boolean {
    return ![Refusal, Unreachable, Busy].some((sort) => error instanceof sort);
}

/** For work whose failure needs no answer, unless the app is at fault. */
export const logAppFault = (doing: string) => (error: unknown) => {
    if (isAppFault(error)) logFault(doing, error);
};

export function messageOf(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}
