import { type AustralianState, STATES } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Segments } from '@/components/kit/Segments';
import { TextSheet } from '@/components/kit/TextSheet';

import {
    InstitutionSearch,
    type InstitutionSearchData,
} from './InstitutionSearch';

const STATE_ROWS = [STATES.slice(0, 4), STATES.slice(4)];

interface Props extends InstitutionSearchData {
    onUnlisted(name: string, state: AustralianState): void;
}

export function FindSchoolScreen({ onUnlisted, ...search }: Props) {
    const [naming, setNaming] = useState(false);
    const [state, setState] = useState<AustralianState | null>(null);
    return (
        <InstitutionSearch
            {...search}
            label="Find your school"
            placeholder="Name or suburb"
        >
            <Button
                kind="plain"
                title="My school isn’t listed"
                onPress={() => setNaming(true)}
            />
            {naming && (
                <TextSheet
                    title="Name your school"
                    description="Its state decides which subjects you’re offered."
                    kind="schoolName"
                    label="School name"
                    suggested={search.query}
                    otherAnswers={state}
                    actionTitle="Use this school"
                    onClose={() => setNaming(false)}
                    onSubmit={(name) => {
                        if (!state) throw new Error('Choose its state too.');
                        onUnlisted(name, state);
                    }}
                >
                    {STATE_ROWS.map((states) => (
                        <Segments
                            key={states.join()}
                            label="State"
                            options={states.map((value) => ({
                                value,
                                title: value,
                            }))}
                            value={state}
                            onChange={setState}
                        />
                    ))}
                </TextSheet>
            )}
        </InstitutionSearch>
    );
}
