import { type PropsWithChildren, useDeferredValue } from 'react';

/** Holds back what can wait, so that a tap is answered in the next frame. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
    return useDeferredValue(true, false) && children;
}
