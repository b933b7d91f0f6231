import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';

interface Props {
    lines: { doing: string; cause: string; when: string }[];
    onCopy(): void;
}

export function FaultLogScreen({ lines, onCopy }: Props) {
    if (lines.length === 0) {
        return (
            <Page>
                <EmptyState
                    icon="check-circle-outline"
                    title="Nothing has gone wrong"
                    description="Faults in the app are listed here, for you to copy and send to whoever runs it."
                />
            </Page>
        );
    }
    return (
        <Page
            footer={
                <Button title="Copy log" icon="content-copy" onPress={onCopy} />
            }
        >
            <Group footnote="This stays on your device. It holds no e-mail address, note or sign-in details.">
                {lines.map(({ doing, cause, when }, index) => (
                    <Row key={index} title={doing} detail={cause}>
                        <Text size="footnote" tone="quiet">
                            {when}
                        </Text>
                    </Row>
                ))}
            </Group>
        </Page>
    );
}
