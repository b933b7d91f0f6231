import type { Load } from '@/viewModels';

import { Group } from '../Group';
import { Loaded } from '../Loaded';
import { Page } from '../Page';
import { Row } from '../Row';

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
