import type { Mark } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Row } from '@/components/kit/Row';

import { type PracticeForm, PracticeSheet } from './PracticeSheet';

export interface MarkData {
    title: string;
    mark: Mark | null;
    openForm(): PracticeForm;
}

/** A practice paper's name and mark, on its summary. */
export function MarkRow({ title, mark, openForm }: MarkData) {
    const [form, setForm] = useState<PracticeForm | null>(null);
    return (
        <>
            <Row
                icon="file-check-outline"
                wideLead
                title={
                    mark
                        ? `${mark.score} out of ${mark.outOf}`
                        : 'Add your mark'
                }
                detail={mark ? title : `${title} · now, or once it’s marked`}
                onPress={() => setForm(openForm())}
            />
            {form && <PracticeSheet {...form} onClose={() => setForm(null)} />}
        </>
    );
}
