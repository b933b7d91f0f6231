import { useState } from 'react';

const STEP = 25;

export interface More {
    hidden: number;
    onPress(): void;
}

/** The first few items, and a way to more of them. */
export function useShortList<Item>(items: Item[], first: number) {
    const [count, setCount] = useState(first);
    const hidden = items.length - count;
    // A row that offers one more may as well be that one.
    const more: More | null =
        hidden > 1 ? { hidden, onPress: () => setCount(count + STEP) } : null;
    return { shown: more ? items.slice(0, count) : items, more };
}
