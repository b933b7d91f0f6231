import { YEAR_GROUPS } from '@study-timer-friends/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Field, Problem } from '@/components/kit/Field';
import { Group, GroupHeading } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Segments } from '@/components/kit/Segments';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { Text } from '@/components/kit/Text';
import { TextSheet } from '@/components/kit/TextSheet';
import { useSubmit } from '@/hooks/useSubmit';
import type { Load } from '@/viewModels';
import { counted } from '@/wording';

import { CourseArea, type CourseAreaData } from './CourseArea';
import { DroppedSubjects, type DroppedSubjectsData } from './DroppedSubjects';
import { type MoveOfferData, MoveOffers } from './MoveOffers';
import { OwnSubjects, type OwnSubjectsData } from './OwnSubjects';

const YEARS = YEAR_GROUPS.map((year) => ({
    value: year as number,
    title: String(year),
    spoken: `Year ${year}`,
}));

interface Toggle {
    on: boolean;
    onChange(on: boolean): void;
}

interface Props {
    schoolName: string;
    yearGroup: number | null;
    onYearGroup(year: number): void;
    query: string;
    onQuery(query: string): void;
    searchHint: string;
    load: Load;
    moveOffers: MoveOfferData[];
    own: OwnSubjectsData;
    dropped: DroppedSubjectsData;
    areas: CourseAreaData[];
    chosenNames: string[];
    ib: Toggle;
    /** Only Year 10 is asked. */
    senior: Toggle | null;
    onAddOwn(name: string): void;
    onSave(): Promise<void>;
}

export function PickSubjectsScreen({
    yearGroup,
    chosenNames,
    ...props
}: Props) {
    const [naming, setNaming] = useState(false);
    const { submit, busy, error } = useSubmit(props.onSave, chosenNames);
    const count = chosenNames.length;
    const footer = (
        <>
            {count > 0 && (
                <Text size="footnote" tone="quiet" centred numberOfLines={2}>
                    {chosenNames.join(', ')}
                </Text>
            )}
            <Problem message={error} />
            <Button
                title={
                    count > 0
                        ? `Save ${counted(count, 'subject')}`
                        : 'Choose your subjects'
                }
                disabled={count === 0}
                busy={busy}
                onPress={submit}
            />
        </>
    );
    return (
        <Page footer={yearGroup !== null && footer}>
            <View style={layout.stack}>
                <GroupHeading title={`Your year at ${props.schoolName}`} />
                <Segments
                    label="Year group"
                    options={YEARS}
                    value={yearGroup}
                    onChange={props.onYearGroup}
                />
            </View>
            {yearGroup === null ? (
                <Text size="secondary" tone="quiet" centred>
                    Choose your year to see its subjects.
                </Text>
            ) : (
                <>
                    <MoveOffers offers={props.moveOffers} />
                    <DroppedSubjects {...props.dropped} />
                    <Field
                        label="Search subjects"
                        placeholder={props.searchHint}
                        autoCorrect={false}
                        autoCapitalize="none"
                        returnKeyType="search"
                        value={props.query}
                        onChangeText={props.onQuery}
                    />
                    <OwnSubjects title="Your own" {...props.own} />
                    <Loaded load={props.load}>
                        {props.areas.map((area) => (
                            <CourseArea key={area.title} {...area} />
                        ))}
                    </Loaded>

                    <Group title="Can’t find one?">
                        <SwitchRow title="Show IB subjects" {...props.ib} />
                        {props.senior && (
                            <SwitchRow
                                title="Show senior subjects"
                                {...props.senior}
                            />
                        )}
                        <Row
                            icon="plus"
                            tone="link"
                            title="Add your own subject"
                            onPress={() => setNaming(true)}
                        />
                    </Group>
                </>
            )}
            {naming && (
                <TextSheet
                    title="Your own subject"
                    kind="subjectName"
                    label="Subject name"
                    suggested={props.query}
                    actionTitle="Add"
                    onSubmit={props.onAddOwn}
                    onClose={() => setNaming(false)}
                />
            )}
        </Page>
    );
}
