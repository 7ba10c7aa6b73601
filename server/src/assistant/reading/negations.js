import { hasCue, unknown } from "./looseWords.js";

function negated(part) {
    if (part?.name)
        return { ...part, name: { ...part.name, isExcluded: true } };
    if (part?.period)
        return { ...part, period: { ...part.period, isExcluded: true } };
    if (hasCue(part, "sell"))
        return { ...part, cues: [], measure: undefined, status: "stock" };
    if (hasCue(part, "list") || part?.status === "listed")
        return { ...part, cues: [], status: "sourced" };
    if (hasCue(part, "make") || part?.measure === "profit")
        return { ...part, cues: ["loss"], measure: undefined };
    if (hasCue(part, "loss")) return { ...part, cues: [], intent: "breakEven" };
    return null;
}

/** "Not" turns the part after it, and every name of a list such as "not eBay or Depop". */
export function applyNegations(parts) {
    const index = parts.findIndex(
        part => hasCue(part, "not") && !part.isUnknown,
    );
    if (index === -1) return parts;

    const [not, target, ...rest] = parts.slice(index);
    const turned = negated(target);
    if (!turned) return applyNegations(parts.with(index, unknown(not)));

    const others = ["and", "or"].includes(rest[0]?.plain)
        ? rest.slice(1)
        : rest;
    const listGoesOn =
        target.name && others[0]?.name?.field === target.name.field;
    return applyNegations([
        ...parts.slice(0, index),
        turned,
        ...(listGoesOn ? [not, ...others] : rest),
    ]);
}
