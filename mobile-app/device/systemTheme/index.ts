import type { ThemeChoice } from '@study-timer-friends/rules';
import { Appearance } from 'react-native';

/** Has the keyboard, dialogs and pickers follow the user's choice too. */
export function setSystemTheme(choice: ThemeChoice): void {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
