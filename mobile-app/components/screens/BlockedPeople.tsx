import { useState } from 'react';

import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Avatar } from '@/components/Marks';
import { Page } from '@/components/Page';
import { PersonMenu } from '@/components/people/PersonMenu';
import { Row } from '@/components/Row';
import type { Load, Person, SafetyActions } from '@/viewModels';

interface Props {
    people: Person[];
    load: Load;
    safety: SafetyActions;
    onUnblock(person: Person): void;
}

export function BlockedPeople({ people, load, safety, onUnblock }: Props) {
    const [reporting, setReporting] = useState<Person | null>(null);
    return (
        <Page>
            <Loaded load={load}>
                {people.length === 0 ? (
                    <Blank
                        icon="account-cancel-outline"
                        title="Nobody is blocked"
                        description="Block or report anyone from the ⋯ menu beside their name."
                    />
                ) : (
                    <Group>
                        {people.map((person) => (
                            <Row
                                key={person.userId}
                                lead={<Avatar name={person.nickname} />}
                                title={person.nickname}
                                tail={
                                    <>
                                        <Button
                                            kind="destructive"
                                            title="Report"
                                            onPress={() => setReporting(person)}
                                        />
                                        <Button
                                            kind="plain"
                                            title="Unblock"
                                            onPress={() => onUnblock(person)}
                                        />
                                    </>
                                }
                            />
                        ))}
                    </Group>
                )}
            </Loaded>
            {reporting && (
                <PersonMenu
                    onlyReport
                    person={reporting}
                    safety={safety}
                    onClose={() => setReporting(null)}
                />
            )}
        </Page>
    );
}
