import { Share } from 'react-native';

/** False where there is no share sheet. Closing one unused is no failure. */
export function offerToShare(message: string): Promise<boolean> {
    return Share.share({ message }).then(
        () => true,
        // A browser's words for closed, and for open already.
        ({ name }: Error) => ['AbortError', 'InvalidStateError'].includes(name)
    );
}
