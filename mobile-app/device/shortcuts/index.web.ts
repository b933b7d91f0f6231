import type { Shortcut } from './contract';

const DIALOG = '[aria-modal="true"]';
const TEXT_FIELD = 'textarea, input:not([type="checkbox"])';
// react-native-web presses these with Enter alone.
const CHOICE = '[role="checkbox"], [role="radio"], [role="tab"]';
const CHOSEN = '[role="radio"][aria-checked="true"], [aria-selected="true"]';
const TRAIL_LENGTH = 50;

/** What the keyboard has been on, latest first. A click leaves no mark. */
let trail: HTMLElement[] = [];

const isShown = (element: HTMLElement) =>
    element.isConnected && !element.closest('[aria-hidden="true"]');

function noteFocus({ target }: FocusEvent) {
    const isByKeyboard =
        target instanceof HTMLElement && target.matches(':focus-visible');
    trail = isByKeyboard ? [target, ...trail].slice(0, TRAIL_LENGTH) : [];
}

function controlFor(shortcut: Shortcut) {
    // A dialog has its own Escape, and hides the page from both keys.
    if (document.querySelector(DIALOG)) return undefined;
    const all = document.querySelectorAll<HTMLElement>(
        `[aria-keyshortcuts="${shortcut}"]`
    );
    return [...all].find(isShown);
}

function spaceTarget(focused: HTMLElement) {
    if (focused.matches(TEXT_FIELD)) return undefined;
    // Not the control that was last clicked, nor one that is chosen already.
    const isAimed = focused === trail[0] && !focused.matches(CHOSEN);
    if (!isAimed) return controlFor('Space');
    return focused.matches(CHOICE) ? focused : undefined;
}

/** Gives true when it has dealt with the key. */
function answer({ key, repeat }: KeyboardEvent, focused: HTMLElement) {
    if (key === 'Tab' && trail[0] && !trail[0].isConnected) {
        // Or closing something would send the keyboard back to the page's top.
        const earlier = trail.find(isShown);
        earlier?.focus();
        return document.activeElement === earlier;
    }
    if (key === 'Escape' && focused.matches(TEXT_FIELD)) {
        if (!focused.closest(DIALOG)) focused.blur();
        return false;
    }
    const control =
        key === ' '
            ? spaceTarget(focused)
            : key === 'Escape' && controlFor(key);
    if (!control) return false;
    if (control !== focused) focused.blur();
    if (!repeat) control.click();
    return true;
}

function swallow(event: Event) {
    event.preventDefault();
    event.stopPropagation();
}

function onKeyDown(event: KeyboardEvent) {
    const { altKey, ctrlKey, metaKey, isComposing, target } = event;
    if (altKey || ctrlKey || metaKey || isComposing) return;
    if (!(target instanceof HTMLElement) || !answer(event, target)) return;
    swallow(event);
    // Or Escape's release would close the question that its press has raised.
    document.addEventListener('keyup', swallow, { capture: true, once: true });
}

/** Has Space and Escape press the control that names them in `aria-keyshortcuts`. */
export function watchShortcuts(): void {
    document.addEventListener('focusin', noteFocus);
    document.addEventListener('keydown', onKeyDown, true);
}
