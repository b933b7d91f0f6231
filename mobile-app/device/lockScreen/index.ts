// A browser has the tab's title and, if the user asks, the phone's media card.
import type { LockScreen } from './contract';
import { showMediaCard } from './mediaCard';
import { showInTabTitle } from './tabTitle';

export const lockScreen: LockScreen = {
    async show(face) {
        showInTabTitle(face);
        showMediaCard(face?.sound ? face : null);
        return face ? 'showing' : 'idle';
    },
};
