/** A phone's own keyboard access presses its controls. */
export function watchShortcuts(): void {}
