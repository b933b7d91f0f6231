import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import type { Offer } from '@/components/kit/OfferRow';
import { installOffer } from '@/device/homeScreen';

export function useInstallHint(): Offer | null {
    const { ledger, preferences } = useAccount();
    const { offer } = useStore(installOffer);
    const dismissed = useStore(
        preferences,
        (state) => state.installHintDismissed
    );
    // An iPhone's installed app cannot see a timer or a queue left in Safari.
    const wouldStrandStudy = useStore(
        ledger,
        ({ timer, queue }) =>
            offer?.by === 'share-menu' && (timer !== null || queue.length > 0)
    );
    if (!offer || dismissed || wouldStrandStudy) return null;
    const onDismiss = () =>
        preferences.setState({ installHintDismissed: true });

    return offer.by === 'prompt'
        ? {
              title: 'Install the app',
              detail: 'One tap away, even with no wifi.',
              onPress: offer.prompt,
              onDismiss,
          }
        : {
              title: 'Put it on your Home Screen',
              detail: 'Tap Share, then Add to Home Screen, and sign in again there.',
              onDismiss,
          };
}
