import type { ThemeChoice } from '@study-timer-friends/rules';

import { storage } from '@/device/storage';
import { logFault } from '@/log';
import { palettes } from '@/theme';

import { THEME_KEY } from './storedTheme';

/** Has the page's ground and the browser's own bars and controls follow the user's choice too. */
export function setSystemTheme(choice: ThemeChoice): void {
    document.documentElement.dataset.theme = choice;
    for (const system of ['light', 'dark'] as const) {
        const { page } = palettes[choice === 'system' ? system : choice];
        document
            .querySelector(`meta[name="theme-color"][media*="${system}"]`)
            ?.setAttribute('content', page);
    }
    storage
        .setItem(THEME_KEY, choice)
        .catch((error) => logFault('Keeping the theme', error));
}
