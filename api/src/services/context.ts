import type { ServerEvents } from '@study-timer-friends/rules';

import type { Database } from '@/db/database';
import type { CodeSender } from '@/services/account/codeDelivery';
import type { HistogramCache } from '@/services/league/histogramCache';
import type { TotalsNews } from '@/services/squads/totalsNews';

import type { CatalogueService } from './studies/catalogue';

/** Milliseconds since the epoch: the server's only source of the time. */
export type Clock = () => number;

/** Takes nothing private: pass an error through `loggable`. */
export interface Log {
    warn(details: object, event: string): void;
}

/** Reaches open sockets. Call it only after the transaction has committed. */
export interface Publisher {
    publish<Name extends keyof ServerEvents>(
        userIds: string[],
        name: Name,
        payload: ServerEvents[Name]
    ): void;
    disconnectUser(userId: string): void;
    disconnectToken(tokenHash: string): void;
}

/** What every service is handed. */
export interface ServiceContext {
    database: Database;
    clock: Clock;
    publisher: Publisher;
    codeSender: CodeSender;
    catalogue: CatalogueService;
    histograms: HistogramCache;
    totalsNews: TotalsNews;
    /** Keys the hash under which a deleted account's record is held. */
    addressKey: string;
    /** The operator's address, for the Privacy page. */
    contactEmail: string | null;
}
