import { Linking } from 'react-native';

import { onForeground } from '@/device/lifecycle';
import { logFault } from '@/log';

import type { OnLink } from './contract';

export const onLink: OnLink = (handler) => {
    const heard = new Set<string>();
    function hear(url: string) {
        heard.add(url);
        handler(url);
    }
    async function readLaunchLink() {
        try {
            const url = await Linking.getInitialURL();
            if (url && !heard.has(url)) hear(url);
        } catch (error) {
            logFault('Reading a link', error);
        }
    }
    Linking.addEventListener('url', ({ url }) => hear(url));
    // Android can launch a new screen in an old process, with no event.
    onForeground(() => void readLaunchLink());
    void readLaunchLink();
};
