import type { PropsWithChildren } from 'react';

import { Button } from '@/components/kit/Button';
import { Field } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import type { Load } from '@/viewModels';

export interface Institution {
    key: string;
    name: string;
    detail: string;
    chosen: boolean;
    choose(): void;
}

export interface InstitutionSearchData {
    query: string;
    onQuery(query: string): void;
    institutions: Institution[];
    /** Null while there is nothing to look for. */
    load: Load | null;
    /** Given while an earlier choice stands. */
    onContinue?(): void;
}

interface Props extends InstitutionSearchData {
    label: string;
    placeholder: string;
}

export function InstitutionSearch({
    institutions,
    load,
    onContinue,
    ...props
}: PropsWithChildren<Props>) {
    const rows = institutions.length > 0 && (
        <Group>
            {institutions.map((institution) => (
                <Row
                    key={institution.key}
                    title={institution.name}
                    detail={institution.detail}
                    endIcon={institution.chosen ? 'check' : undefined}
                    onPress={institution.choose}
                />
            ))}
        </Group>
    );
    return (
        <Page
            footer={
                <>
                    {props.children}
                    {onContinue && (
                        <Button title="Continue" onPress={onContinue} />
                    )}
                </>
            }
        >
            <Field
                autoFocus={!onContinue}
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
