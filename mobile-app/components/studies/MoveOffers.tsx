import { useState } from 'react';

import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';

export interface MoveOfferData {
    title: string;
    reason: string;
    matches: { key: string; name: string; detail?: string; choose(): void }[];
}

/** Subjects that miss the user's classmates' board, and the courses that they can become. */
export function MoveOffers({ offers }: { offers: MoveOfferData[] }) {
    const [openTitle, setOpenTitle] = useState<string | null>(null);
    const open = offers.find(({ title }) => title === openTitle);
    if (offers.length === 0) return null;
    return (
        <>
            <Group
                title="Move to the matching course"
                footnote="That puts you on your classmates’ board."
            >
                {offers.map(({ title, reason }) => (
                    <Row
                        key={title}
                        icon="swap-horizontal"
                        title={title}
                        detail={reason}
                        onPress={() => setOpenTitle(title)}
                    />
                ))}
            </Group>
            {open && (
                <Sheet
                    title={`Move ${open.title}`}
                    description="When you save, its hours, tasks, exams and colour go to the course that you choose."
                    onClose={() => setOpenTitle(null)}
                >
                    <Group>
                        {open.matches.map(({ key, name, detail, choose }) => (
                            <Row
                                key={key}
                                title={name}
                                value={detail}
                                endIcon={null}
                                onPress={() => {
                                    setOpenTitle(null);
                                    choose();
                                }}
                            />
                        ))}
                    </Group>
                </Sheet>
            )}
        </>
    );
}
