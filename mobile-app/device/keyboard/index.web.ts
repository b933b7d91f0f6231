// Less than any keyboard, and more than a scroll bar or a rounding error.
const KEYBOARD_AT_LEAST = 80;

/**
 * An iPhone lays its keyboard over the page, so the page is fitted into what
 * is left. Chrome does that itself, as the viewport tag asks.
 */
export function keepClearOfKeyboard(): void {
    const visible = window.visualViewport;
    if (!visible) return;
    const { documentElement, body } = document;

    const fit = () => {
        // Zooming in also shrinks what is visible, and must not move the page.
        const covered =
            documentElement.clientHeight - visible.height * visible.scale;
        const isCovered = covered > KEYBOARD_AT_LEAST && visible.scale < 1.01;
        body.style.height = isCovered ? `${visible.height}px` : '';
        // A transform also makes sheets and toasts, which are fixed, fit the body.
        body.style.transform = isCovered
            ? `translateY(${visible.pageTop}px)`
            : '';
        return isCovered;
    };
    visible.addEventListener('scroll', fit);
    visible.addEventListener('resize', () => {
        if (fit()) document.activeElement?.scrollIntoView({ block: 'nearest' });
    });
}
