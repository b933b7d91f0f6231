export const BUTTONS = {
    pause: 'Pause',
    takeBreak: 'Take a break',
    resume: 'Resume',
    finish: 'Finish',
};
export type Button = keyof typeof BUTTONS;

/** Where a tap on the live activity leads, after the app's scheme. */
export const TIMER_LINK = 'timer';

export type LockScreenEvent =
    /** `pressedAt` is on the device's own clock. */
    | { kind: 'button'; button: Button; sittingId: string; pressedAt: number }
    | { kind: 'tap' };

/**
 * Call once, as the process starts. The system may have started it for the
 * event alone, and keeps it running until the handler's promise settles.
 */
export type OnLockScreenEvent = (
    handler: (event: LockScreenEvent) => Promise<void>
) => void;
