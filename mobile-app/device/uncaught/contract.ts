/** Reports errors that nothing caught. The platform still handles them too. */
export type OnUncaught = (report: (error: unknown) => void) => void;
