import type { ComponentProps, ReactNode } from 'react';

import { Blank } from '@/components/Blank';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import type { Load } from '@/viewModels';

/** For an address whose record has not loaded, or turns out to be gone. */
export function Missing({
    load,
    footer,
    ...blank
}: ComponentProps<typeof Blank> & { load: Load; footer?: ReactNode }) {
    return (
        <Page footer={footer}>
            <Loaded load={load}>
                <Blank {...blank} />
            </Loaded>
        </Page>
    );
}
