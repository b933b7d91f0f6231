/** Every screen's address starts with this, so that none is an API route. */
export const APP_PATH = '/app';
/** Followed by an invite code. */
export const JOIN_PATH = '/join';

/** With `/`, the paths that the browser app answers for. */
export const PAGE_ROOTS = [APP_PATH, JOIN_PATH];
