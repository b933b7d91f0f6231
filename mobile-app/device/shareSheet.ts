import { Share } from 'react-native';

/** False where there is no share sheet. Closing one unused is no failure. */
export const wasOffered = (sharing: Promise<unknown>) =>
    sharing.then(
        () => true,
        // A browser's words for closed, and for open already.
        ({ name }: Error) => ['AbortError', 'InvalidStateError'].includes(name)
    );

export const offerToShare = (message: string) =>
    wasOffered(Share.share({ message }));
