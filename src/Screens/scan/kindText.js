/** "Looks like a dress", "Looks like an iron", "Looks like jeans". */
export function kindText(kind) {
    const isPlural = /[^s]s$/.test(kind) && !kind.endsWith("lens");
    if (isPlural) return `Looks like ${kind}`;
    return `Looks like ${/^[aeio]|^u[mr]/i.test(kind) ? "an" : "a"} ${kind}`;
}
