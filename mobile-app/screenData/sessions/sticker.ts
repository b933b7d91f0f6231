import { datesOfWeek } from '@study-timer-friends/rules';
import { useQuery } from '@tanstack/react-query';
import type { View } from 'react-native';

import { useSubjectLookup } from '@/api/resources/account/queries';
import { keys } from '@/api/resources/keys';
import { findSitting } from '@/api/resources/sessions/joined';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { ShareStickerScreen } from '@/components/sessions/ShareStickerScreen';
import { stickerExport } from '@/device/stickerExport';
import type { ScreenData } from '@/screenData/ScreenData';
import { toast } from '@/toast';
import type { SessionLink } from '@/viewModels';
import { listNames } from '@/wording';

import { subjectTagOf, subjectTotalsOf } from './sessionLines';

async function saveToPhotos(view: View) {
    if ((await stickerExport.save(view)) === 'denied') {
        throw new Error(
            'Allow this app to add to Photos in your phone’s Settings, then try again.'
        );
    }
    toast('Saved to Photos.');
}

const share = (view: View) => stickerExport.share(view);

const OFFERS = {
    share: {
        hint: 'Its background is transparent. Choose Instagram, then Story.',
        actions: [
            { title: 'Share', run: share },
            { title: 'Save to Photos', run: saveToPhotos },
        ],
    },
    photos: {
        hint: 'Its background is transparent. Instagram isn’t on this phone, so save it for later.',
        actions: [
            { title: 'Save to Photos', run: saveToPhotos },
            { title: 'Share', run: share },
        ],
    },
    download: {
        hint: 'Its background is transparent, so it sits on any photo in your story.',
        actions: [{ title: 'Download sticker', run: share }],
    },
};

export function useStickerData({
    id,
    localDate,
}: SessionLink): ScreenData<typeof ShareStickerScreen> {
    const find = useSubjectLookup();
    const { sessions, load } = useWeekOf(localDate, id);
    const { data: destination } = useQuery({
        queryKey: [...keys.lookup, 'sticker-destination'],
        queryFn: () => stickerExport.destination(),
    });
    // The bars of a week that has not loaded would be wrong, and the user posts them.
    const session = load.hasData ? findSitting(sessions, id) : undefined;
    const facts = session && {
        minutes: session.durationMin,
        subjectName:
            listNames(
                subjectTotalsOf(session.parts, find).map(({ name }) => name)
            ) || subjectTagOf(session, find).name,
        week: datesOfWeek(localDate).map((date) => ({
            minutes: totalMinutes(
                sessions.filter((one) => one.localDate === date)
            ),
            isThisSession: date === session.localDate,
        })),
    };
    return {
        facts: facts ?? null,
        load,
        ...(destination ? OFFERS[destination] : { hint: '', actions: [] }),
    };
}
