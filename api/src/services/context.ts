import type { Database } from '@/db/database';
import type { CodeSender } from '@/services/account/codeDelivery';
import type { HistogramCache } from '@/services/league/histogramCache';
import type { TotalsNews } from '@/services/squads/totalsNews';

import type { Clock, Publisher } from './ports';
import type { CatalogueService } from './studies/catalogue';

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
    /** Domains and whole addresses, in lower case. Null admits everyone. */
    allowedAddresses: Set<string> | null;
    /** The operator's address, for the Privacy page and for news of reports. */
    contactEmail: string | null;
}
