/** The first part of each query's key, by resource. */
export const keys = {
    sessions: ['sessions'],
    sessionRanges: ['sessions', 'range'],
    history: ['sessions', 'history'],
    cheers: ['cheers'],
    tasks: ['tasks'],
    league: ['league'],
    squads: ['squads'],
    squadDetails: ['squads', 'detail'],
    blocks: ['blocks'],
    /** Searches and the like, which are never stored on the device. */
    lookup: ['lookup'],
    nicknames: ['lookup', 'nickname'],
    profileRefresh: ['lookup', 'profile'],
} as const;
