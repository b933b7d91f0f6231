import { useState } from 'react';

import { Notice } from '@/components/kit/Notice';
import { Segments } from '@/components/kit/Segments';
import { Sheet } from '@/components/kit/Sheet';
import { IconTap } from '@/components/kit/Tap';
import type { CardSound } from '@/device/lockScreen/face';

/** Whether a phone's browser plays a sound, to keep the timer on the Lock Screen. */
export interface CardSoundChoice {
    sound: CardSound | null;
    onChange(sound: CardSound | null): void;
}

const SOUNDS = [
    { value: null, title: 'Off' },
    { value: 'quiet', title: 'Near-silence' },
    { value: 'noise', title: 'Soft noise' },
] as const;

const TITLE = 'Show on Lock Screen';
const WHILE_OFF =
    'It stops your music. Without it, locking or silent mode mutes the chime.';
const WHILE_ON =
    'It chimes while locked, even in silent mode, and stops your music.';

function Sounds({ sound, onChange }: CardSoundChoice) {
    return (
        <Segments
            label="Lock Screen sound"
            options={SOUNDS}
            value={sound}
            onChange={onChange}
        />
    );
}

export function CardSoundOffer({
    onDismiss,
    ...choice
}: CardSoundChoice & { onDismiss(): void }) {
    const notice = { icon: 'cellphone-lock', onDismiss } as const;
    return choice.sound ? (
        <Notice {...notice} title="On your Lock Screen" detail={WHILE_ON}>
            <Sounds {...choice} />
        </Notice>
    ) : (
        <Notice
            {...notice}
            title={TITLE}
            label={TITLE}
            detail={WHILE_OFF}
            tone="link"
            onPress={() => choice.onChange('quiet')}
        />
    );
}

export function CardSoundButton(choice: CardSoundChoice) {
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <IconTap
                icon="cellphone-lock"
                label={`Lock Screen: ${choice.sound ? 'on' : 'off'}`}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={TITLE}
                    description={choice.sound ? WHILE_ON : WHILE_OFF}
                    closeTitle="Done"
                    onClose={() => setOpen(false)}
                >
                    <Sounds {...choice} />
                </Sheet>
            )}
        </>
    );
}
