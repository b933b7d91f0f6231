const NETWORK_CODE =
    /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// Connection lost, out of resources, and cancelled or shutting down.
const SQL_STATE = /^(08|53|57)[0-9A-Z]{3}$/;
// node-postgres gives these no code.
const DRIVER_MESSAGE =
    /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client has encountered a connection error|Client was closed)/;

/** True when the same call may well succeed in a moment. */
export function isDatabaseUnavailable(error: unknown): boolean {
    if (!(error instanceof Error)) return false;
    const code = 'code' in error ? String(error.code) : '';
    return (
        NETWORK_CODE.test(code) ||
        SQL_STATE.test(code) ||
        DRIVER_MESSAGE.test(error.message) ||
        isDatabaseUnavailable(error.cause)
    );
}
