import { Group } from '@/components/kit/Group';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import type { Contact } from '@/viewModels';

import { ContactRow } from './ContactRow';

const SECTIONS: Record<string, [title: string, detail: string][]> = {
    'What is kept': [
        [
            'Your account',
            'Your e-mail, nickname, school or university, year, subjects, time zone and settings.',
        ],
        [
            'Your study',
            'Your sessions, notes, tasks, exams, marks and points, and your squads, cheers, blocks and reports. You can export it all in Settings.',
        ],
    ],
    'Who sees it': [
        [
            'Your squads',
            'Your nickname, whether your timer is running and your hours this week. You can turn off the last two in Settings.',
        ],
        [
            'People on your leaderboards',
            'Your nickname and your totals for the week. A subject’s board shows that you take it, which can reveal your state and year. You can leave the boards in Settings.',
        ],
        [
            'The people who run this app',
            'They can read all that is kept, and look at it to deal with reports.',
        ],
        [
            'Nobody else',
            'Other students never see your e-mail, school, plans, marks, notes or single sessions. There are no ads or trackers.',
        ],
    ],
    'When you delete your account': [
        [
            'Your records go at once',
            'Only blocks, reports and a moderator’s rulings against you stay, for 30 days, under a scrambled form of your e-mail. They apply again if you sign up in that time.',
        ],
    ],
};

export function PrivacyScreen({ contact }: { contact: Contact }) {
    return (
        <Page>
            {Object.entries(SECTIONS).map(([heading, rows]) => (
                <Group key={heading} title={heading}>
                    {rows.map(([title, detail]) => (
                        <Row key={title} title={title} detail={detail} />
                    ))}
                </Group>
            ))}
            <Group>
                <ContactRow contact={contact} />
            </Group>
        </Page>
    );
}
