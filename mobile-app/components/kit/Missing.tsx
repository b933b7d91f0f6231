import type { ComponentProps, ReactNode } from 'react';

import type { Load } from '@/viewModels';

import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Page } from './Page';

/** For an address whose record has not loaded, or turns out to be gone. */
export function Missing({
    load,
    footer,
    ...blank
}: ComponentProps<typeof EmptyState> & { load: Load; footer?: ReactNode }) {
    return (
        <Page footer={footer}>
            <Loaded load={load}>
                <EmptyState {...blank} />
            </Loaded>
        </Page>
    );
}
