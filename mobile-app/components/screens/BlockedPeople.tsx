import type { Load, Person } from '@/viewModels';

import { Blank } from '../Blank';
import { Button } from '../Button';
import { Group } from '../Group';
import { Loaded } from '../Loaded';
import { Avatar } from '../Marks';
import { Page } from '../Page';
import { Row } from '../Row';

interface Props {
    people: Person[];
    load: Load;
    onUnblock(person: Person): void;
}

export function BlockedPeople({ people, load, onUnblock }: Props) {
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
                                    <Button
                                        kind="plain"
                                        title="Unblock"
                                        onPress={() => onUnblock(person)}
                                    />
                                }
                            />
                        ))}
                    </Group>
                )}
            </Loaded>
        </Page>
    );
}
