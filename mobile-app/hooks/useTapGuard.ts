import { useId } from 'react';

import { admitTap } from './secondTap';

/** A browser's click also has `detail`, which is 0 when no pointer made it. */
export type TapPoint = { pageX?: number; pageY?: number; detail?: number };

/**
 * Says whether a tap on this control should act. Keyboards and screen readers
 * aim at a control, not at a place, so theirs always do.
 */
export function useTapGuard(meaning?: string) {
    const control = useId();
    return ({ pageX: x, pageY: y, detail }: TapPoint = {}) =>
        x === undefined ||
        y === undefined ||
        detail === 0 ||
        admitTap({ x, y, control, meaning });
}
