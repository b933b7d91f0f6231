/** A key that presses a control from anywhere on its screen. */
export type Shortcut = 'Space' | 'Escape';

/** Props for something with the focus that has no use for Space, and leaves it to the timer. */
export const YIELDS_SPACE: object = { dataSet: { yieldsSpace: true } };
