// Words that mean different things in different company. Each rule gives the part as it should be read.
import { isCalendarUnit } from "../calendar.js";

export const hasCue = (part, ...cues) =>
    cues.some(cue => part?.cues.includes(cue));

export const opensSecondQuestion = (part, next) =>
    hasCue(part, "and") &&
    (hasCue(next, "what", "where", "when", "howMuch") ||
        next?.plain === "how many");

export const unknown = part => ({ ...part, isUnknown: true });

/** "Up" is a trend in "are sales up?", and filler in "what makes up my profit?". */
function settleDirection(part, before) {
    return !before || before.measure || hasCue(before, "sale", "overview")
        ? { ...part, cues: ["trend"] }
        : [];
}

/** "Get" is buying in "what did I get at Goodwill?", and owning in "how many have I got?". */
function settleGet(part, parts) {
    const measures = parts.flatMap(other => other.measure ?? []);
    const getsItems = parts.some(
        other =>
            other.plain === "item" && /cheap|expensive/.test(other.wordBefore),
    );
    const says = (...cues) => parts.some(other => hasCue(other, ...cues));
    if (
        measures.some(measure => measure !== "count") ||
        (says("price", "sale") && !getsItems)
    )
        return [];

    const hasPlace = parts.some(
        other =>
            hasCue(other, "where") ||
            other.groupBy === "source" ||
            other.names?.some(({ field }) => field === "source"),
    );
    if (hasPlace) return { ...part, cues: ["buy"] };
    if (says("howMuch")) return { ...part, cues: ["sell"] };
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

/** "Profitable" picks out sales in "how many were profitable?", and is a total in "am I profitable?". */
function settleProfitable(part, parts) {
    const picksSales =
        !parts.some(other => other.rank) &&
        parts.some(
            other =>
                other.measure === "count" ||
                hasCue(other, "item", "flip", "share"),
        );
    return picksSales
        ? {
              ...part,
              measure: undefined,
              cues: ["sell"],
              bounds: [
                  {
                      measure: "profit",
                      relation: "over",
                      value: 0,
                      unit: "money",
                  },
              ],
          }
        : part;
}

/** Beside a measure, "make" is usually just a verb, but in "what did I make and what were my fees?" it is profit. */
function settleMake(part, parts) {
    const join = parts.find((other, index) =>
        opensSecondQuestion(other, parts[index + 1]),
    );
    if (!join) return part;
    const clause = parts.filter(other =>
        part.start < join.start
            ? other.start < join.start
            : other.start > join.start,
    );
    const hasMeasure = group => group.some(other => other.measure);
    return hasMeasure(parts) && !hasMeasure(clause)
        ? { ...part, measure: "profit" }
        : part;
}

/** "How much cash do I have?" asks for a balance, unless it says what the money is in. */
function settleMoney(part, parts) {
    const isOwning = other =>
        hasCue(other, "have", "get") ||
        ["on hand", "left"].includes(other.plain);
    const asksBalance =
        parts.some(isOwning) &&
        parts.every(
            other => isOwning(other) || hasCue(other, "howMuch", "what"),
        );
    return asksBalance ? { ...part, topic: "balances" } : part;
}

export function settleLooseWords(parts) {
    return parts.flatMap((part, index) => {
        if (part.plain === "money") return settleMoney(part, parts);
        if (part.plain === "profitable") return settleProfitable(part, parts);
        // "Take in" is revenue, but not in "what did eBay take in fees?"
        if (
            part.measure === "revenue" &&
            part.plain.endsWith(" in") &&
            (parts[index - 1]?.measure || parts[index + 1]?.measure)
        )
            return [];
        if (hasCue(part, "make")) return settleMake(part, parts);
        // "How much of my revenue goes to fees?"
        if (
            part.plain === "how much of" &&
            (parts[index + 1]?.measure ||
                hasCue(parts[index + 1], "sale", "inventory"))
        )
            return { ...part, cues: ["share"] };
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
