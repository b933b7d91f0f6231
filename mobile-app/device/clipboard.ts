import { setStringAsync } from 'expo-clipboard';

/** False where a browser refuses. */
export function copyText(text: string): Promise<boolean> {
    return setStringAsync(text);
}
