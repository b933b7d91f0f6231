import type { Tone } from '@/components/kit/Text';
import type { TimerFace } from '@/viewModels';

/** A pause is amber and a break blue, wherever a timer is drawn. */
export const STATE_LOOKS = {
    running: { page: 'page', digits: 'text', title: 'positive' },
    paused: { page: 'pausedPage', digits: 'caution', title: 'caution' },
    break: { page: 'ownRow', digits: 'text', title: 'link' },
} satisfies Record<TimerFace['state'], Record<string, Tone>>;
