import { useState } from 'react';

import { Field } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';

interface Match {
    key: string;
    name: string;
    detail?: string;
    choose(): void;
}

export interface MoveOfferData {
    title: string;
    reason: string;
    /** Likeliest first. */
    matches: Match[];
    /** Among all the courses on offer. */
    search(typed: string): Match[];
}

function OfferSheet({
    title,
    onClose,
    ...offer
}: MoveOfferData & { onClose(): void }) {
    const [query, setQuery] = useState<string | null>(null);
    const matches = query?.trim() ? offer.search(query) : offer.matches;
    return (
        <Sheet
            title={`Move ${title}`}
            description="When you save, its hours, tasks, exams and colour go to the course that you choose."
            onClose={onClose}
        >
            {query !== null && (
                <Field
                    autoFocus
                    label="Search courses"
                    autoCorrect={false}
                    value={query}
                    hint={
                        matches.length === 0
                            ? 'Nothing matches. Try fewer words.'
                            : undefined
                    }
                    onChangeText={setQuery}
                />
            )}
            <Group>
                {matches.map(({ key, name, detail, choose }) => (
                    <Row
                        key={key}
                        title={name}
                        value={detail}
                        endIcon={null}
                        onPress={() => {
                            onClose();
                            choose();
                        }}
                    />
                ))}
                {query === null && (
                    <Row
                        tone="link"
                        title="Another course"
                        onPress={() => setQuery('')}
                    />
                )}
            </Group>
        </Sheet>
    );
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
                <OfferSheet {...open} onClose={() => setOpenTitle(null)} />
            )}
        </>
    );
}
