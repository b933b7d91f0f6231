import { Group } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import type { Load } from '@/viewModels';

interface Props {
    credits: { title: string; text: string }[];
    load: Load;
}

export function Credits({ credits, load }: Props) {
    return (
        <Page>
            <Loaded load={load}>
                <Group>
                    {credits.map(({ title, text }) => (
                        <Row key={title} title={title} detail={text} />
                    ))}
                </Group>
            </Loaded>
        </Page>
    );
}
