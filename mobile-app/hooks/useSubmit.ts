import { useRef, useState } from 'react';

/**
 * Runs one call at a time, and keeps its failure for the form to show until
 * the user changes `answers`, which is any plain data.
 */
export function useSubmit<Args extends unknown[]>(
    action: (...args: Args) => unknown,
    answers?: unknown
) {
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<string | null>(null);
    const underWay = useRef(false);

    const current = JSON.stringify(answers);
    const [seen, setSeen] = useState(current);
    if (seen !== current) {
        setSeen(current);
        setError(null);
    }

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
