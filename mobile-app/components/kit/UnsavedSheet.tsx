import { Button } from './Button';
import { Group } from './Group';
import { Sheet } from './Sheet';

interface Props {
    onKeep(): void;
    onDiscard(): void;
}

export function UnsavedSheet({ onKeep, onDiscard }: Props) {
    return (
        <Sheet
            title="Leave without saving?"
            description="Your changes here will be lost."
            closeTitle="Keep editing"
            onClose={onKeep}
        >
            <Group>
                <Button
                    kind="destructive"
                    title="Discard changes"
                    onPress={onDiscard}
                />
            </Group>
        </Sheet>
    );
}
