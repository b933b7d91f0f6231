export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const REPORT_REASONS = [
    'spam',
    'harassment',
    'cheating',
    'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** In place of a name that someone blocked wrote, or that a stranger's add would show. */
export const NEUTRAL_SQUAD_NAME = 'Study squad';
