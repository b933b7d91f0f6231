import type { OnLink } from './contract';

/** Each link loads the page anew. */
export const onLink: OnLink = (handler) => handler(location.pathname);
