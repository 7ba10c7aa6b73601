import { sumOf } from "@tagworth/rules/lists";
import { find, has, only, without } from "../patterns.js";
import { linked } from "../reading/links.js";
import { partsReader } from "../reading/parts.js";
import { withSearches } from "../reading/search.js";
import { FIELDS } from "../selecting/fields.js";
import { SHAPES } from "../shapes/index.js";
import { sentences } from "../wording/text.js";
import { fitsWhole } from "./fit.js";

const MOST_SUGGESTIONS = 3;

/** The question's first name and period: `["on eBay", "in march"]`. */
function scopeOf(parts) {
    const name = only(parts, "name").find(part => !part.isExcluded);
    const period = find(parts, "dates");
    const { after = "for" } = FIELDS[name?.tag.replace("Name", "")] ?? {};
    const spelled =
        name?.value.values?.length === 1 ? name.value.label : name?.text;
    const lead = /\b(in|on|for|from)( the)?$/.exec(period?.lead)?.[0];
    return [name && `${after} ${spelled}`, sentences(lead, period?.text)];
}

const NO_BOOKS = {
    items: [],
    expenses: [],
    platforms: [],
    today: "2000-01-01",
};
const readAlone = partsReader(withSearches(NO_BOOKS));
const EXAMPLES = SHAPES.flatMap(shape => shape.examples ?? []).map(text => ({
    text,
    tags: linked(readAlone(text).parts).map(({ tag }) => tag),
}));

const rarityOf = tag =>
    1 / EXAMPLES.filter(({ tags }) => tags.includes(tag)).length;

/**
 * The shapes' examples that share the most with a question, rare tags counting most. Each keeps the question's
 * name and period where it can. `read` is the account's `partsReader`.
 */
export function nearestQuestions(parts, read) {
    const said = without(parts, "name|dates");
    const likeness = ({ tags }) =>
        sumOf(
            tags.filter(tag => has(said, tag)),
            rarityOf,
        );
    const [name, period] = scopeOf(parts);
    const withScope = ({ text }) =>
        [[name, period], [period], [name]]
            .map(scope => `${sentences(text.slice(0, -1), scope)}?`)
            .find(scoped => fitsWhole(linked(read(scoped).parts))) ?? text;

    return EXAMPLES.toSorted((a, b) => likeness(b) - likeness(a))
        .slice(0, MOST_SUGGESTIONS)
        .map(withScope);
}
