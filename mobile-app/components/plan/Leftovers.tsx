import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { Notice } from '@/components/kit/Notice';
import { counted } from '@/wording';

const TITLES_SHOWN = 3;

interface Props {
    titles: string[];
    onBringForward(): void;
    onDelete(): void;
}

/** The unfinished tasks of earlier days. */
export function Leftovers({ titles, onBringForward, onDelete }: Props) {
    const [asking, setAsking] = useState(false);
    const tasks = counted(titles.length, 'unfinished task');
    return (
        <>
            <Notice
                icon="history"
                title={`${tasks} from earlier`}
                detail={titles.slice(0, TITLES_SHOWN).join(', ')}
                onDismiss={() => setAsking(true)}
            >
                <Button
                    kind="secondary"
                    title="Bring to today"
                    onPress={onBringForward}
                />
            </Notice>
            {asking && (
                <ConfirmSheet
                    title={`Delete ${tasks}?`}
                    description={titles.join(', ')}
                    actionTitle="Delete"
                    action={onDelete}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
