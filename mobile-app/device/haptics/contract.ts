export type Haptic = (kind: 'tap' | 'start' | 'success' | 'error') => void;
