import type { ThemeChoice } from '@study-timer-friends/rules';

/** Has scroll bars and the browser's own controls follow her choice too. */
export function setSystemTheme(choice: ThemeChoice): void {
    document.documentElement.style.colorScheme =
        choice === 'system' ? 'light dark' : choice;
}
