import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLasting } from '@/hooks/useLasting';
import type { Load } from '@/viewModels';

import { BusyIndicator } from './BusyIndicator';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

const SLOW_CALL_MS = 800;

const iconFor = ({ failure }: Load) =>
    failure?.offline ? 'cloud-off-outline' : 'alert-circle-outline';

export function Spinner() {
    return (
        <View style={[layout.middle, styles.spinner]}>
            <BusyIndicator aria-label="Loading" />
        </View>
    );
}

/** A line over cached content while its refresh is slow or has failed. */
export function Staleness({ load }: { load: Load }) {
    const slow = useLasting(load.busy, SLOW_CALL_MS);
    if (!slow && !load.failure) return null;
    const cause = load.failure?.offline
        ? 'Offline. Showing what this device has.'
        : load.failure?.message;
    return (
        <Tap onPress={load.retry} style={[layout.line, styles.stale]}>
            {load.busy ? (
                <BusyIndicator aria-hidden />
            ) : (
                <Icon name={iconFor(load)} size={18} />
            )}
            <Text size="footnote" tone="quiet" style={layout.shrink}>
                {cause ?? 'Updating…'}
            </Text>
            {cause && (
                <Text size="footnote" tone="link">
                    Retry
                </Text>
            )}
        </Tap>
    );
}

/** Shows its children once there is data, and until then says why not. */
export function Loaded({ load, children }: PropsWithChildren<{ load: Load }>) {
    if (load.hasData) {
        return (
            <>
                <Staleness load={load} />
                {children}
            </>
        );
    }
    if (!load.failure) return <Spinner />;
    const { offline, message } = load.failure;
    return (
        <EmptyState
            icon={iconFor(load)}
            title={offline ? 'You’re offline' : 'That didn’t load'}
            description={message}
        >
            <Button
                kind="secondary"
                title="Retry"
                busy={load.busy}
                onPress={load.retry}
            />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    spinner: { padding: 24 },
    stale: { justifyContent: 'center', marginVertical: -10 },
});
