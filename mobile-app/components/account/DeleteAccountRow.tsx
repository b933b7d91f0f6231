import { type ReactNode, useState } from 'react';

import { Button } from '@/components/kit/Button';
import { ConfirmAction } from '@/components/kit/ConfirmSheet';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';

const WORDS = {
    title: 'Delete your account?',
    description:
        'Your sessions, marks, points, plans and places in squads are erased at once. This can’t be undone.',
};

interface Props {
    exportSheet(onClose: () => void): ReactNode;
    onDelete(): Promise<void>;
}

export function DeleteAccountRow({ exportSheet, onDelete }: Props) {
    const [step, setStep] = useState<'asking' | 'exporting' | null>(null);
    const close = () => setStep(null);
    return (
        <>
            <Row
                icon="trash-can-outline"
                title="Delete account"
                tone="negative"
                onPress={() => setStep('asking')}
            />
            {step === 'asking' && (
                <Sheet {...WORDS} onClose={close}>
                    <Button
                        kind="secondary"
                        icon="export-variant"
                        title="Export my data first"
                        onPress={() => setStep('exporting')}
                    />
                    <ConfirmAction
                        {...WORDS}
                        actionTitle="Delete for good"
                        action={onDelete}
                        onDone={close}
                    />
                </Sheet>
            )}
            {step === 'exporting' && exportSheet(() => setStep('asking'))}
        </>
    );
}
