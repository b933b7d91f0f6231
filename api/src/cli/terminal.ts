export function print(line: string): void {
    process.stdout.write(`${line}\n`);
}

/** The innermost message. Drizzle wraps the database's in the text of the query. */
export function reasonOf(error: unknown): string {
    if (!(error instanceof Error)) return String(error);
    const inner =
        error instanceof AggregateError ? error.errors[0] : error.cause;
    return inner ? reasonOf(inner) : error.message;
}

export function printFailure(error: unknown): void {
    process.stderr.write(`${reasonOf(error)}\n`);
    process.exitCode = 1;
}
