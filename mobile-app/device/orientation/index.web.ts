/** A browser's window is always free to turn. */
export function useAnyOrientation(): void {}
