export interface TokenVault {
    /** Rejects on a read error, which is not the same as signed out. */
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
}
