/** The first part of each query's key, by resource. */
export const keys = {
    sessions: ['sessions'],
    sessionRanges: ['sessions', 'range'],
    history: ['sessions', 'history'],
    /** Among the sessions, since a change to one of them changes these too. */
    practice: ['sessions', 'practice'],
    years: ['sessions', 'year'],
    exams: ['exams'],
    cataloguePapers: ['catalogue-papers'],
    cheers: ['cheers'],
    tasks: ['tasks'],
    league: ['league'],
    squads: ['squads'],
    squadDetails: ['squads', 'detail'],
    blocks: ['blocks'],
    adders: ['adders'],
    /** Searches and the like, which are never stored on the device. */
    lookup: ['lookup'],
    nicknames: ['lookup', 'nickname'],
    profileRefresh: ['lookup', 'profile'],
    files: ['lookup', 'file'],
} as const;
