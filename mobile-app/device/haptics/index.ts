import * as Haptics from 'expo-haptics';

import type { Haptic } from './contract';

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

const FEEDBACK = {
    tap: () => Haptics.selectionAsync(),
    start: () => Haptics.impactAsync(ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(NotificationFeedbackType.Error),
};

export const haptic: Haptic = (kind) => {
    // A phone with no motor loses nothing.
    FEEDBACK[kind]().catch(() => {});
};
