/** Where a browser keeps the user's choice, which the page reads before any bundle loads. */
export const THEME_KEY = 'theme';
