/** A key that presses a control from anywhere on its screen. */
export type Shortcut = 'Space' | 'Escape';
