import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '@/components/kit/Group';
import { QuietLine } from '@/components/kit/QuietLine';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { Tap } from '@/components/kit/Tap';
import type { Person } from '@/viewModels';

import { CheerButton } from './CheerButton';
import { PersonAvatar } from './PersonAvatar';

export interface StudyingData {
    line: string;
    friends: (Person & { squadId: string; cheered: boolean })[];
    onCheer(squadId: string, friend: Person): void;
}

/** A quiet line, which opens a way to cheer them. */
export function StudyingFriends({ line, friends, onCheer }: StudyingData) {
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <Tap
                aria-label={line}
                accessibilityHint="Cheer them on"
                onPress={() => setOpen(true)}
                style={styles.line}
            >
                <QuietLine live text={line} />
            </Tap>
            {isOpen && (
                <Sheet
                    title="Studying now"
                    closeTitle="Done"
                    onClose={() => setOpen(false)}
                >
                    <Group>
                        {friends.map((friend) => (
                            <Row
                                key={friend.userId}
                                lead={<PersonAvatar person={friend} live />}
                                title={friend.nickname}
                                tail={
                                    <CheerButton
                                        {...friend}
                                        onCheer={() =>
                                            onCheer(friend.squadId, friend)
                                        }
                                    />
                                }
                            />
                        ))}
                    </Group>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // Thumb-sized, in the room of one line.
    line: { justifyContent: 'center', marginVertical: -13, maxWidth: '100%' },
});
