import { type PaperLine, PaperRow } from '@/components/exams/PaperRow';
import { Group } from '@/components/kit/Group';
import { Spinner } from '@/components/kit/Loaded';
import { type Offer, OfferRow } from '@/components/kit/OfferRow';
import { Row } from '@/components/kit/Row';
import { UnloadedRow } from '@/components/kit/UnloadedNotice';
import { TierProgress } from '@/components/league/TierProgress';
import type { Climb, Load } from '@/viewModels';

// Roughly, since words wrap.
const ROW_HEIGHT = 68;

export interface FocusExams {
    /** Every paper still to end on the next day that has one. */
    next: PaperLine[];

    /** Such as "Next SAC". */
    nextCaption: string;
    /** Set for a while after the last final. */
    endedYear: number | null;
    /** The title of an offer to add dates. */
    offer: string | null;
    onDismissOffer(): void;
}

export interface FocusCardData {
    /** Null until this week's sessions have loaded. */
    week: Climb | null;
    weekLoad: Load;
    exams: FocusExams;
    installHint: Offer | null;
    onOpenExams(): void;
    onAddPapers(): void;
    onOpenYear(year: number): void;
    onOpenLeague(): void;
}

export function cardHeight({ exams, installHint }: FocusCardData) {
    const offers = [exams.endedYear, exams.offer, installHint].filter(Boolean);
    return (1 + exams.next.length + offers.length) * ROW_HEIGHT;
}

/** The next exam and this week's points. */
export function FocusCard({
    week,
    weekLoad,
    exams,
    installHint,
    ...props
}: FocusCardData) {
    const { endedYear } = exams;

    return (
        <Group>
            {exams.next.map((paper, index) => (
                <PaperRow
                    key={paper.id}
                    paper={paper}
                    caption={index === 0 ? exams.nextCaption : 'Then'}
                    onPress={props.onOpenExams}
                />
            ))}
            {endedYear && (
                <Row
                    wideLead
                    icon="party-popper"
                    title="Your exams are done"
                    detail="See your year"
                    onPress={() => props.onOpenYear(endedYear)}
                />
            )}
            {exams.offer && (
                <OfferRow
                    icon="calendar-clock-outline"
                    title={exams.offer}
                    detail="Count down, and see what to study next."
                    onPress={props.onAddPapers}
                    onDismiss={exams.onDismissOffer}
                />
            )}
            {week ? (
                <TierProgress week={week} onPress={props.onOpenLeague} />
            ) : (
                !weekLoad.failure && <Spinner />
            )}
            {!weekLoad.hasData && weekLoad.failure && (
                <UnloadedRow what="This week" load={weekLoad} />
            )}
            {installHint && (
                <OfferRow icon="cellphone-arrow-down" {...installHint} />
            )}
        </Group>
    );
}
