import { View } from 'react-native';

import type { Person } from '@/viewModels';

import { SmallDigits } from '../focus/Digits';
import { layout } from '../layout';
import { Avatar, LiveDot } from '../Marks';
import { Row } from '../Row';
import { IconTap } from '../Tap';

export interface MemberLine extends Person {
    own: boolean;
    admin: boolean;
    detail: string;
    /** Set while her timer runs. */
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
            {readMs && (
                <IconTap
                    icon={cheered ? 'check' : 'hand-clap'}
                    tone={cheered ? 'positive' : 'link'}
                    label={`${cheered ? 'Cheered' : 'Cheer'} ${nickname}`}
                    disabled={cheered}
                    onPress={onCheer}
                />
            )}
            <IconTap
                icon="dots-horizontal"
                label={`Options for ${nickname}`}
                onPress={onMenu}
            />
        </>
    );
    return (
        <Row
            lead={<Avatar name={nickname} own={own} />}
            title={own ? `${nickname} (you)` : nickname}
            detail={member.detail}
            tail={!own && controls}
        >
            {readMs && (
                <View style={layout.line}>
                    <LiveDot label={`${nickname} is studying`} />
                    <SmallDigits readMs={readMs} tone="positive" />
                </View>
            )}
        </Row>
    );
}
