import { useState } from 'react';

import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';

export interface CourseOption {
    key: string;
    name: string;
    detail?: string;
    chosen: boolean;
    toggle(): void;
}

export interface CourseAreaData {
    title: string;
    /** A long list that few need shows only what the user has chosen. */
    folds: boolean;
    courses: CourseOption[];
}

export function CourseArea({ title, folds, courses }: CourseAreaData) {
    const [opened, setOpened] = useState(false);
    const folded = folds && !opened;
    return (
        <Group title={title}>
            {courses
                .filter(({ chosen }) => chosen || !folded)
                .map((course) => (
                    <Row
                        key={course.key}
                        title={course.name}
                        detail={course.detail}
                        choice={{ role: 'checkbox', checked: course.chosen }}
                        onPress={course.toggle}
                    />
                ))}
            {folded && (
                <Row
                    title={`Show all ${courses.length} ${title.toLowerCase()}`}
                    tone="link"
                    endIcon="chevron-down"
                    onPress={() => setOpened(true)}
                />
            )}
        </Group>
    );
}
