// Words that mean different things in different company. Each rule gives the part as it should be read.
import { isCalendarUnit } from "../calendar.js";

export const hasCue = (part, ...cues) =>
    cues.some(cue => part?.cues.includes(cue));

export const unknown = part => ({ ...part, isUnknown: true });

/** "Up" is a trend in "are sales up?", and filler in "what makes up my profit?". */
function settleDirection(part, before) {
    return before?.measure || hasCue(before, "sale", "overview")
        ? { ...part, cues: ["trend"] }
        : [];
}

/** "Get" is buying in "what did I get at Goodwill?", and owning in "how many have I got?". */
function settleGet(part, parts) {
    const measures = parts.flatMap(other => other.measure ?? []);
    if (
        measures.some(measure => measure !== "count") ||
        parts.some(other => hasCue(other, "price", "sale"))
    )
        return [];

    const hasPlace = parts.some(
        other =>
            hasCue(other, "where") ||
            other.groupBy === "source" ||
            other.names?.some(({ field }) => field === "source"),
    );
    if (hasPlace) return { ...part, cues: ["buy"] };
    if (parts.some(other => hasCue(other, "howMuch")))
        return { ...part, cues: ["sell"] };
    return {
        ...part,
        cues: [
            parts.some(
                other => other.period || other.names?.[0].field === "title",
            )
                ? "buy"
                : "have",
        ],
    };
}

/** "Week" splits by week in "best week", but in "the second week" it is a period that was not understood. */
function settleUnit(part, parts) {
    const isAskedFor =
        /^(each|every)$/.test(part.wordBefore) ||
        parts.some(
            other =>
                hasCue(
                    other,
                    "what",
                    "average",
                    "show",
                    "breakdown",
                    "compare",
                ) ||
                other.intent ||
                (other.rank && !["newest", "oldest"].includes(other.rank)),
        );
    return isAskedFor ? part : unknown(part);
}

/** "Do I sell more on weekends?" needs the other days too. */
function settleWeekdays(part, parts) {
    return parts.some(other => hasCue(other, "comparative", "compare"))
        ? { ...part, names: undefined, groupBy: "weekday" }
        : part;
}

export function settleLooseWords(parts) {
    return parts.flatMap((part, index) => {
        if (hasCue(part, "direction"))
            return settleDirection(part, parts[index - 1]);
        // "My eBay store" is not a source.
        if (
            part.groupBy === "source" &&
            part.start === parts[index - 1]?.end &&
            parts[index - 1].names?.[0].field === "platform"
        )
            return [];
        if (hasCue(part, "get")) return settleGet(part, parts);
        if (part.groupBy && isCalendarUnit(part.plain))
            return settleUnit(part, parts);
        return part.names?.[0].field === "weekday"
            ? settleWeekdays(part, parts)
            : part;
    });
}
