// Reanimated's own would have every launch run that whole library.
export const useReducedMotion = () =>
    matchMedia('(prefers-reduced-motion: reduce)').matches;
