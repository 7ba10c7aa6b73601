import { foldText } from "@tagworth/rules/text";
import { memoize } from "../core/memoize.js";

// The languages of the currencies that Tagworth offers.
const LANGUAGES = "en de de-AT fr es it nl pt sv nb da pl".split(" ");
// Excel and eBay shorten the German March like this, and Intl does not.
const OTHER_NAMES = [["mrz", 3]];

const namesFor = memoize(language => [
    ...(language ? [language] : LANGUAGES).flatMap(namesIn),
    ...OTHER_NAMES,
]);

function namesIn(language) {
    // Beside a day, Polish gives the form of the name that dates use.
    const calendar = new Intl.DateTimeFormat(language, {
        day: "numeric",
        month: "long",
    });
    return Array.from({ length: 12 }, (_, index) => {
        const parts = calendar.formatToParts(new Date(2000, index, 15));
        const { value } = parts.find(part => part.type === "month");
        return [foldText(value), index + 1];
    });
}

/** The number of the month whose name starts with `word`, or null if none or several do. */
export function monthNamed(word, language) {
    const start = foldText(word);
    const months = new Set(
        namesFor(language)
            .filter(([name]) => name.startsWith(start))
            .map(([, month]) => month),
    );
    return months.size === 1 ? [...months][0] : null;
}
