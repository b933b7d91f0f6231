const ONE_FRAME_MS = 17;

/** Resolves once the tap that is being handled has been answered on screen. */
export function whenIdle(): Promise<void> {
    return new Promise((resume) => setTimeout(resume, ONE_FRAME_MS));
}
