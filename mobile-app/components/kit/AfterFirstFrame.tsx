import { type PropsWithChildren, useEffect, useState } from 'react';

/** Holds back what can wait, so that a tap is answered in the next frame. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
    const [drawn, setDrawn] = useState(false);
    useEffect(() => {
        const frame = requestAnimationFrame(() => setDrawn(true));
        return () => cancelAnimationFrame(frame);
    }, []);
    return drawn && children;
}
