import { Sheet } from '@/components/kit/Sheet';
import type { SubjectTag } from '@/viewModels';

import { SubjectChips } from './SubjectChips';

interface Props {
    title: string;
    description?: string;
    subjects: SubjectTag[];
    chosenId: string | null;
    onChoose(subject: SubjectTag): void;
    onClose(): void;
}

export function SubjectSheet({
    title,
    description,
    onChoose,
    onClose,
    ...chips
}: Props) {
    return (
        <Sheet title={title} description={description} onClose={onClose}>
            <SubjectChips
                {...chips}
                centred
                onChoose={(subject) => {
                    onClose();
                    onChoose(subject);
                }}
            />
        </Sheet>
    );
}
