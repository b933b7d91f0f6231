/** Where a browser keeps her choice, which the page reads before any bundle loads. */
export const THEME_KEY = 'theme';
