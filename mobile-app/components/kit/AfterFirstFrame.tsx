import type { PropsWithChildren } from 'react';

import { useFirstFrameDrawn } from '@/hooks/useFirstFrameDrawn';

/** Holds back what can wait, so that a tap is answered in the next frame. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
    return useFirstFrameDrawn() && children;
}
