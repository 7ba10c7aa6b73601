import { firstProblem } from "./kind.js";
import { withValues } from "./values.js";

/**
 * Two edits that were each valid can break a rule together. Only the field at fault gives way: to
 * what the server held, or else to what the editing phone showed, or else to blank.
 *
 * @param {{before: ?object, edit: import("./merge.js").Edit, rules: import("./kind.js").Rule[], related: object}} context
 * @returns {{record: object, losses: import("./merge.js").Loss[], problem: ?object}} `problem` could not be mended.
 */
export function mendRules(kind, merged, { before, edit, rules, related }) {
    const onPhone = { ...edit.base, ...edit.fields, ...edit.copy };
    const losses = [];
    let record = merged;

    for (const rule of rules) {
        const problem = firstProblem([rule], record, related);
        if (!problem) continue;
        const name = rule.givesWay ?? rule.field;
        const fallback = [before?.[name], onPhone[name], kind.blank[name]].find(
            value =>
                value !== undefined &&
                !rule.isBroken({ ...record, [name]: value }, related),
        );
        if (fallback === undefined) break;

        losses.push({
            reason: "brokenRule",
            problem,
            setAside: { [name]: record[name] },
            snapshot: record,
            typedAt: edit.updatedAt,
        });
        record = withValues(kind, record, { [name]: fallback }, edit.updatedAt);
    }
    return { record, losses, problem: firstProblem(rules, record, related) };
}
