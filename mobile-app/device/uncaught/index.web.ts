import type { OnUncaught } from './contract';

export const onUncaught: OnUncaught = (report) => {
    window.addEventListener('error', ({ error }) => report(error));
    window.addEventListener('unhandledrejection', ({ reason }) =>
        report(reason)
    );
};
