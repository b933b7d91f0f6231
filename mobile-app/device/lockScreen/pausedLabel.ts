import { formatStopwatch } from '@study-timer-friends/rules';

/** No system clock can be frozen, so a paused timer is drawn as still text. */
export function pausedLabel(focusMs: number): string {
    return `Paused at ${formatStopwatch(focusMs)}`;
}

/** True before that time and after it, since iOS cannot change it by itself. */
export function savingLabel(time: string): string {
    return `saved at ${time} unless resumed`;
}
