/** Only what the user changed: another device may have the rest newer. */
export function changedFields<Fields extends object>(
    before: NoInfer<Fields>,
    after: Fields
): Partial<Fields> {
    const changed = Object.entries(after).filter(
        ([key, value]) =>
            JSON.stringify(value) !==
            JSON.stringify(before[key as keyof Fields])
    );
    return Object.fromEntries(changed) as Partial<Fields>;
}
