import { handlerOf, type QueuedWrite } from './writes';

export const APP_FAULT = {
    code: 'app_fault',
    message: 'A fault in the app stopped it. The log in Settings has more.',
};

/** An update may mend these. Version 1 stored every refusal as `unknown`. */
const MAY_PASS_FOR_ANY_WRITE = [APP_FAULT.code, 'not_found', 'unknown'];

/** Whether sending a refused write again could ever succeed. */
export function isWorthRetrying({ write, refusal }: QueuedWrite): boolean {
    const { mayPassLater = [] } = handlerOf(write);
    return [...MAY_PASS_FOR_ANY_WRITE, ...mayPassLater].some(
        (code) => code === refusal?.code
    );
}
