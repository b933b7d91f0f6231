import type { PropsWithChildren } from 'react';

import { Field } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import type { Load } from '@/viewModels';

export interface Place {
    key: string;
    name: string;
    detail: string;
    chosen: boolean;
    choose(): void;
}

export interface PlaceSearchData {
    query: string;
    onQuery(query: string): void;
    places: Place[];
    /** Null while there is nothing to look for. */
    load: Load | null;
}

interface Props extends PlaceSearchData {
    label: string;
    placeholder: string;
}

export function PlaceSearch({
    places,
    load,
    ...props
}: PropsWithChildren<Props>) {
    const rows = places.length > 0 && (
        <Group>
            {places.map((place) => (
                <Row
                    key={place.key}
                    title={place.name}
                    detail={place.detail}
                    endIcon={place.chosen ? 'check' : undefined}
                    onPress={place.choose}
                />
            ))}
        </Group>
    );
    return (
        <Page footer={props.children}>
            <Field
                autoFocus
                label={props.label}
                placeholder={props.placeholder}
                autoCorrect={false}
                returnKeyType="search"
                maxLength={100}
                value={props.query}
                onChangeText={props.onQuery}
            />
            {load ? (
                <Loaded load={load}>
                    {rows || (
                        <Text size="secondary" tone="quiet" centred>
                            Nothing matches. Try fewer words.
                        </Text>
                    )}
                </Loaded>
            ) : (
                rows
            )}
        </Page>
    );
}
