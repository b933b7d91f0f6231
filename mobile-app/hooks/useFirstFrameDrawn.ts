import { useEffect, useState } from 'react';

/** Not a transition: each reply from the server would restart that. */
export function useFirstFrameDrawn(): boolean {
    const [drawn, setDrawn] = useState(false);
    useEffect(() => {
        const frame = requestAnimationFrame(() => setDrawn(true));
        return () => cancelAnimationFrame(frame);
    }, []);
    return drawn;
}
