/** Call once. Hears of the link that launched the app, and of each later one. */
export type OnLink = (handler: (url: string) => void) => void;
