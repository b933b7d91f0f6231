/** From a page to the worker: the page is of the worker's own build. */
export const PAGE_IS_CURRENT = 'page-is-current';

/** From the worker to a page. */
export interface NotificationTap {
    tappedKind: string;
}
