import { Row } from '@/components/kit/Row';
import { IconTap } from '@/components/kit/Tap';

import { Countdown } from './Countdown';

export interface PaperLine {
    id: string;
    title: string;
    when: string;
    days: number;
    /** Null when its length is not known. */
    onPractise: (() => void) | null;
}

interface Props {
    paper: PaperLine;
    /** Goes before its date. */
    caption?: string;

    onPress(): void;
}

export function PaperRow({ paper, caption, onPress }: Props) {
    const { title, when, onPractise } = paper;
    return (
        <Row
            wideLead

            lead={<Countdown days={paper.days} />}
            title={title}
            detail={caption ? `${caption} · ${when}` : when}
            onPress={onPress}
            tail={
                onPractise && (
                    <IconTap
                        icon="file-clock-outline"
                        size={26}
                        tone="link"
                        label={`Practise ${title}`}
                        onPress={() => onPractise()}
                    />
                )
            }
        />
    );
}
