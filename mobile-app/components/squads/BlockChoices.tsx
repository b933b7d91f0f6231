import { Button } from '@/components/kit/Button';
import { ConfirmAction } from '@/components/kit/ConfirmSheet';
import { Group } from '@/components/kit/Group';
import { Notice } from '@/components/kit/Notice';
import type { AfterBlock, SquadRun } from '@/viewModels';
import { listNames } from '@/wording';

interface Props {
    /** The user's squads that this person runs. */
    squads: SquadRun[];
    onBlock(then?: AfterBlock): Promise<void>;
    onReport(): void;
    onDone(): void;
}

const STEPS = {
    leave: 'Block and leave',
    demote: 'Block and end their admin rights',
    remove: 'Block and remove them',
};

export function BlockChoices({ squads, onBlock, onReport, onDone }: Props) {
    const choice = (title: string, then?: AfterBlock) => (
        <ConfirmAction
            key={title}
            actionTitle={title}
            action={() => onBlock(then)}
            onDone={onDone}
        />
    );
    function offer(
        removable: boolean,
        detail: string,
        steps: AfterBlock['step'][]
    ) {
        const theirs = squads.filter((squad) => squad.removable === removable);
        if (theirs.length === 0) return null;
        return (
            <Notice
                icon="shield-account-outline"
                title={`They’re an admin of ${listNames(theirs.map(({ name }) => name))}`}
                detail={detail}
            >
                {steps.map((step) =>
                    choice(STEPS[step], { step, squads: theirs })
                )}
            </Notice>
        );
    }

    return (
        <>
            {offer(false, 'They would still run it, and see your nickname.', [
                'leave',
            ])}
            {offer(true, 'You were an admin first, so they can’t remove you.', [
                'demote',
                'remove',
            ])}
            {choice('Block')}
            <Group>
                <Button
                    kind="destructive"
                    title="Block and report"
                    onPress={onReport}
                />
            </Group>
        </>
    );
}
