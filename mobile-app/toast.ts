import Toast from 'react-native-root-toast';

import { haptic } from '@/device/haptics';
import { metrics, palettes, typeScale } from '@/theme';

const SHOWN_MS = { least: 3000, perCharacter: 50 };
// From the safe area, so that it lies over the header and no row.
const FROM_TOP = 6;

export function toast(message: string, tone: 'success' | 'error' = 'success') {
    haptic(tone);
    Toast.show(message, {
        duration: Math.max(
            SHOWN_MS.least,
            SHOWN_MS.perCharacter * message.length
        ),
        position: FROM_TOP,
        opacity: 1,
        shadow: false,
        backgroundColor: palettes.dark.inset,
        textColor: palettes.dark.text,
        textStyle: typeScale.secondary,
        containerStyle: {
            borderRadius: metrics.radius,
            paddingHorizontal: metrics.gutter,
            paddingVertical: 12,
        },
        accessibilityRole: 'alert',
    });
}

/** For an action with no field of its own to show a failure beside. */
export function toastFailure(error: Error) {
    toast(error.message, 'error');
}
