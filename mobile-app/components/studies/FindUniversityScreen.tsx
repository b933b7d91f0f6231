import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { TextSheet } from '@/components/kit/TextSheet';

import {
    InstitutionSearch,
    type InstitutionSearchData,
} from './InstitutionSearch';

interface Props extends InstitutionSearchData {
    onUnlisted(name: string): void;
}

export function FindUniversityScreen({ onUnlisted, ...search }: Props) {
    const [naming, setNaming] = useState(false);
    return (
        <InstitutionSearch
            {...search}
            label="Find your university"
            placeholder="Name or initials"
        >
            <Button
                kind="plain"
                title="My institution isn’t listed"
                onPress={() => setNaming(true)}
            />
            {naming && (
                <TextSheet
                    title="Name your institution"
                    description="A TAFE or a college is fine. You compete in the university league, but only listed universities are on the universities board."
                    kind="institutionName"
                    label="Institution name"
                    suggested={search.query}
                    actionTitle="Use this institution"
                    onClose={() => setNaming(false)}
                    onSubmit={onUnlisted}
                />
            )}
        </InstitutionSearch>
    );
}
