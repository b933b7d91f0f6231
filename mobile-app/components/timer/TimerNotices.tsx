import { View } from 'react-native';

import { StorageNotice } from '@/components/account/SyncNotice';
import { Button } from '@/components/kit/Button';
import { layout } from '@/components/kit/layout';
import { Notice } from '@/components/kit/Notice';
import type { TakenOverNews } from '@/viewModels';

import { type CardSoundChoice, CardSoundOffer } from './CardSound';
import { TakenOverNotice } from './TakenOverNotice';

interface Words {
    title: string;
    detail: string;
}

interface Props {
    storageFailing: boolean;
    takenOver: TakenOverNews | null;
    longSession: Words | null;
    unblocked: (Words & { onDismiss(): void }) | null;
    clash: { detail: string; onTakeOver(): void; onStopHere(): void } | null;
    /** A signal would pass in silence. */
    silenced: { detail: string; onPress(): void } | null;
    cardOffer: (CardSoundChoice & { onDismiss(): void }) | null;
    lockScreenTip:
        | (Words & {
              action?: { title: string; onPress(): void };
              onDismiss(): void;
          })
        | null;
}

export function TimerNotices(props: Props) {
    const {
        storageFailing,
        longSession,
        clash,
        cardOffer,
        lockScreenTip: tip,
    } = props;
    return (
        <View style={[layout.column, layout.stack]}>
            {storageFailing && <StorageNotice />}
            {props.silenced && (
                <Notice
                    icon="bell-outline"
                    title="Tap for sound"
                    tone="link"
                    {...props.silenced}
                />
            )}
            {longSession && (
                <Notice icon="timer-alert-outline" {...longSession} />
            )}
            {props.unblocked && (
                <Notice icon="shield-off-outline" {...props.unblocked} />
            )}
            {props.takenOver && <TakenOverNotice {...props.takenOver} />}
            {clash && (
                <Notice
                    icon="cellphone-link"
                    title="Another device is timing"
                    detail={clash.detail}
                >
                    <Button title="Take over" onPress={clash.onTakeOver} />
                    <Button
                        kind="plain"
                        title="Keep the other timer"
                        onPress={clash.onStopHere}
                    />
                </Notice>
            )}
            {cardOffer && !clash && <CardSoundOffer {...cardOffer} />}
            {tip && !clash && !cardOffer && (
                <Notice
                    icon="bell-outline"
                    title={tip.title}
                    detail={tip.detail}
                    onDismiss={tip.onDismiss}
                >
                    {tip.action && <Button kind="secondary" {...tip.action} />}
                </Notice>
            )}
        </View>
    );
}
