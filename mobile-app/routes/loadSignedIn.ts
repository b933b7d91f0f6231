import * as screens from './SignedIn';

/** A phone has them installed. */
export const loadSignedIn = async () => screens;
