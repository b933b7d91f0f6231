import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import type { Load } from '@/viewModels';

interface Props {
    credits: { title: string; text: string }[];
    load: Load;
}

export function CreditsScreen({ credits, load }: Props) {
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
