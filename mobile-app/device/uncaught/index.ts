import type { OnUncaught } from './contract';

export const onUncaught: OnUncaught = (report) => {
    const standard = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
        report(error);
        standard(error, isFatal);
    });
};
