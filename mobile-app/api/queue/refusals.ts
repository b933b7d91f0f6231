import { handlerOf, type QueuedWrite } from './writes';

export const APP_FAULT = {
    code: 'app_fault',
    message: 'A fault in the app stopped it. The log in Settings has more.',
};

/** An update may mend these. Version 1 stored every refusal as `unknown`. */
const ALWAYS_RETRYABLE = [APP_FAULT.code, 'not_found', 'unknown'];

/** Whether sending a refused write again could ever succeed. */
export function isWorthRetrying({ write, refusal }: QueuedWrite): boolean {
    const { retryableCodes = [] } = handlerOf(write);
    return [...ALWAYS_RETRYABLE, ...retryableCodes].some(
        (code) => code === refusal?.code
    );
}
