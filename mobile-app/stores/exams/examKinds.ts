import { kindFromName } from '@study-timer-friends/rules';

/** A paper from before papers had kinds, as the server's migration leaves it. */
export const withKind = <Paper extends { name: string }>(paper: Paper) => ({
    kind: kindFromName(paper.name),
    sat: false,
    mark: null,
    ...paper,
});
