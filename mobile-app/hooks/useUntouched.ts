import { useEffect, useRef, useState } from 'react';

import { onTouch } from '@/device/touches';

/** Whether the view that takes `handlers` has been left alone for a while. */
export function useUntouched(afterMs: number) {
    const [isUntouched, setUntouched] = useState(false);
    const wake = useRef(() => {});
    useEffect(() => {
        const wait = () => setTimeout(() => setUntouched(true), afterMs);
        let timeout = wait();
        wake.current = () => {
            clearTimeout(timeout);
            timeout = wait();
            setUntouched(false);
        };
        const stop = onTouch(wake.current);
        return () => {
            clearTimeout(timeout);
            stop();
        };
    }, [afterMs]);
    const onUse = () => wake.current();
    return {
        isUntouched,
        handlers: { onTouchStart: onUse, onPointerMove: onUse },
    };
}
