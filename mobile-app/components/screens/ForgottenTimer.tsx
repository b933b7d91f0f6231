import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../Appearance';
import { Blank } from '../Blank';
import { DestructiveRow } from '../DestructiveRow';
import { Group } from '../Group';
import { layout } from '../layout';
import { Page } from '../Page';
import { EndTimeForm, type EndTimeQuestion } from '../sessions/EndTimeForm';

interface Props extends EndTimeQuestion {
    subjectName: string;
    onAbandon(): void;
}

export function ForgottenTimer({ subjectName, onAbandon, ...question }: Props) {
    const { page } = usePalette();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[layout.fill, { backgroundColor: page, paddingTop: top }]}>
            <View style={[layout.fill, layout.column]}>
                <Page>
                    <Blank
                        icon="timer-sand-complete"
                        title="When did you stop?"
                        description={`Your ${subjectName} timer started more than 6 hours ago. It goes in your history as added study, which earns no points.`}
                    />
                    <EndTimeForm {...question} />
                    <Group>
                        <DestructiveRow
                            icon="trash-can-outline"
                            title="I didn’t study"
                            confirmation={{
                                title: 'Discard this timer?',
                                description: 'Nothing will be saved.',
                                actionTitle: 'Discard',
                                action: onAbandon,
                            }}
                        />
                    </Group>
                </Page>
            </View>
        </View>
    );
}
