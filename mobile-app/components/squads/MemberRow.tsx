import { View } from 'react-native';

import { Avatar } from '@/components/kit/Avatar';
import { LiveDot } from '@/components/kit/Dots';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { IconTap, Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { SmallDigits } from '@/components/timer/Digits';
import type { Person } from '@/viewModels';

export interface MemberLine extends Person {
    own: boolean;
    admin: boolean;
    pending: boolean;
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
    const tone = cheered ? 'positive' : 'link';
    const controls = (
        <>
            {readMs && (
                <Tap
                    aria-label={`${cheered ? 'Cheered' : 'Cheer'} ${nickname}`}
                    disabled={cheered}
                    onPress={onCheer}
                    style={layout.middle}
                >
                    <Icon
                        name={cheered ? 'check' : 'hand-clap'}
                        tone={tone}
                        size={22}
                    />
                    <Text size="footnote" tone={tone}>
                        {cheered ? 'Cheered' : 'Cheer'}
                    </Text>
                </Tap>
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
                    <SmallDigits
                        read={() => ({ state: 'open', shownMs: readMs() })}
                        tone="positive"
                    />
                </View>
            )}
        </Row>
    );
}
