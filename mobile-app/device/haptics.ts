import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

const FEEDBACK = {
    tap: () => Haptics.selectionAsync(),
    start: () => Haptics.impactAsync(ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(NotificationFeedbackType.Error),
};

export function haptic(kind: keyof typeof FEEDBACK): void {
    // Browsers log an error for a vibration that no tap led to.
    if (Platform.OS === 'web') return;
    // A phone with no motor loses nothing.
    FEEDBACK[kind]().catch(() => {});
}
