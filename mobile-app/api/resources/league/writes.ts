import type { Handlers } from '@/api/queue/handler';

export interface LeagueWrite {
    kind: 'recap.seen';
    weekKey: string;
}

export const LEAGUE_WRITES: Handlers<LeagueWrite> = {
    'recap.seen': {
        recordsOf: () => ['recap'],
        effect: 'announces',
        deliver: ({ client }, { weekKey }) => client.markRecapSeen({ weekKey }),
        makesStale: [],
        describe: () => 'Reading last week’s result',
    },
};
