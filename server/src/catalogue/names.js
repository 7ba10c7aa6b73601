import { tokensOf } from "./tokens.js";

/** The stretches of a title that hold `terms`, as its seller wrote them: a name without the chatter. */
export function nameIn(title, terms) {
    const left = new Set(terms);
    let name = "";
    let end = 0;
    for (const token of tokensOf(title)) {
        if (!left.delete(token.term) || token.end === end) continue;
        const gap = title.slice(end, token.start);
        name +=
            (/^-?$/.test(gap) ? gap : " ") +
            title.slice(token.start, token.end);
        end = token.end;
    }
    return name.trim();
}
