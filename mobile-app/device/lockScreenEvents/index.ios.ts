import { Linking } from 'react-native';

import { type OnLockScreenEvent, TIMER_LINK } from './contract';

/** A tap that launches the app needs no event: a launch shows the timer. */
export const onLockScreenEvent: OnLockScreenEvent = (handler) => {
    Linking.addEventListener('url', ({ url }) => {
        if (url.endsWith(`://${TIMER_LINK}`)) void handler({ kind: 'tap' });
    });
};
