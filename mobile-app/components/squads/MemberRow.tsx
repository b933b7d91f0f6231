import { View } from 'react-native';

import { LiveDot } from '@/components/kit/Dots';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { IconTap } from '@/components/kit/Tap';
import { SmallDigits } from '@/components/timer/Digits';
import type { Person } from '@/viewModels';

import { CheerButton } from './CheerButton';
import { PersonAvatar } from './PersonAvatar';

export interface MemberLine extends Person {
    own: boolean;
    admin: boolean;
    pending: boolean;
    /** The viewer may remove or demote them. */
    removable: boolean;
    detail: string;
    /** Set while the member's timer runs. */
    readMs: (() => number) | null;
    cheered: boolean;
}

interface Props {
    member: MemberLine;
    onCheer(): void;
    onMenu(): void;
}

export function MemberRow({ member, onCheer, onMenu }: Props) {
    const { nickname, own, readMs, cheered } = member;

    const controls = (
        <>
            {readMs && <CheerButton {...{ nickname, cheered, onCheer }} />}
            <IconTap
                icon="dots-horizontal"
                label={`Options for ${nickname}`}
                onPress={onMenu}
            />
        </>
    );
    return (
        <Row
            lead={<PersonAvatar person={member} live={readMs !== null} />}
            title={own ? `${nickname} (you)` : nickname}
            detail={member.detail}
            tail={!own && controls}
        >
            {readMs && (
                <View style={layout.line}>
                    <LiveDot label={`${nickname} is studying`} />
                    <SmallDigits
                        read={() => ({ state: 'open', shownMs: readMs() })}
                        tone="positive"
                    />
                </View>
            )}
        </Row>
    );
}
