export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const REPORT_REASONS = [
    'spam',
    'harassment',
    'cheating',
    'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
