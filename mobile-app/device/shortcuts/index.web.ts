import type { Shortcut } from './contract';

const DIALOG = '[aria-modal="true"]';
const TEXT_FIELD = 'textarea, input:not([type="checkbox"])';
// react-native-web presses these with Enter alone.
const CHOICE = '[role="checkbox"], [role="radio"], [role="tab"]';
const YIELDING = '[data-yields-space]';
const TRAIL_LENGTH = 50;
// A space this soon after a letter is part of a sentence that has lost its field.
const TYPING_MS = 1500;

/** What has had the focus, latest first. */
let trail: HTMLElement[] = [];
/** These keep the focus, though the user is not aiming the keyboard at them. */
const clicked = new WeakSet<Element>();
let typedAt = -Infinity;

const isShown = (element: HTMLElement) =>
    element.isConnected && !element.closest('[aria-hidden="true"]');

function noteFocus({ target }: FocusEvent) {
    if (target instanceof HTMLElement)
        trail = [target, ...trail].slice(0, TRAIL_LENGTH);
}

function noteClick({ target }: PointerEvent) {
    const control =
        target instanceof Element && target.closest('[tabindex], input');
    if (control) clicked.add(control);
    typedAt = -Infinity;
}

function noteTab({ key }: KeyboardEvent) {
    if (key !== 'Tab') return;
    if (document.activeElement) clicked.delete(document.activeElement);
    typedAt = -Infinity;
}

function controlFor(shortcut: Shortcut) {
    // A dialog has its own Escape, and hides the page from both keys.
    if (document.querySelector(DIALOG)) return undefined;
    const all = document.querySelectorAll<HTMLElement>(
        `[aria-keyshortcuts="${shortcut}"]`
    );
    return [...all].find(isShown);
}

function spaceTarget(focused: HTMLElement, now: number) {
    if (focused.matches(TEXT_FIELD)) return undefined;
    const isAimed =
        focused !== document.body &&
        !clicked.has(focused) &&
        !focused.matches(YIELDING);
    if (isAimed) return focused.matches(CHOICE) ? focused : undefined;
    return now - typedAt < TYPING_MS ? undefined : controlFor('Space');
}

/** Gives true when it has dealt with the key. */
function answer(
    { key, repeat, timeStamp }: KeyboardEvent,
    focused: HTMLElement
) {
    if (/^\D$/.test(key) && key !== ' ') typedAt = timeStamp;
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
            ? spaceTarget(focused, timeStamp)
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
    document.addEventListener('pointerdown', noteClick, true);
    window.addEventListener('keyup', noteTab, true);
    document.addEventListener('keydown', onKeyDown, true);
}
