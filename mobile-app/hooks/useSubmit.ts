import { useRef, useState } from 'react';

/** Runs one call at a time, and keeps its failure for the form to show. */
export function useSubmit<Args extends unknown[]>(
    action: (...args: Args) => unknown
) {
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<string | null>(null);
    const underWay = useRef(false);

    async function submit(...args: Args) {
        if (underWay.current) return;
        underWay.current = true;
        setBusy(true);
        setError(null);
        try {
            await action(...args);
        } catch (failure) {
            setError((failure as Error).message);
        } finally {
            underWay.current = false;
            setBusy(false);
        }
    }
    return { submit, busy, error, setError };
}
