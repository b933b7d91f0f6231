import type { IconName } from '@/components/kit/Appearance';
import type { Tone } from '@/components/kit/Text';
import type { TimerFace } from '@/viewModels';

/** A pause is amber and a break blue. Paused digits are grey, as no subject's are. */
export const STATE_LOOKS = {
    running: { page: 'page', digits: 'text', title: 'positive' },
    paused: { page: 'pausedPage', digits: 'quiet', title: 'caution' },
    break: { page: 'breakPage', digits: 'breakDigits', title: 'link' },
} satisfies Record<TimerFace['state'], Record<string, Tone>>;

/** So that no state is told by its colour alone. */
export function stateIcon({ state, read }: TimerFace): IconName | null {
    if (state === 'paused') return 'pause';
    if (state === 'break') return 'coffee-outline';
    return read().state === 'overtime' ? 'flag-checkered' : null;
}
