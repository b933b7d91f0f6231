import type { ExactAlarms } from './contract';

export const exactAlarms: ExactAlarms = {
    areAllowed: async () => true,
    openSetting: null,
};
