// Rows that belong to a report's furniture rather than to its items.
const MONTH =
    "(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)";
const TOTAL_OF = `\\d{4}|${MONTH}|for|sales|profit|costs?|spent|so far|to date`;
const TOTAL = new RegExp(
    `^((grand|sub|year|ytd|\\d{4}|q\\d|${MONTH})\\W*)?(totals?|sum|averages?)(\\W+(${TOTAL_OF}))*\\W*$`,
    "i",
);
const DIVIDER = new RegExp(
    `^(${MONTH}(\\W+\\d+)?|(week ?|q)\\d+|[-=*_~\`]+)$`,
    "i",
);
// "6, record(s) downloaded" fills two cells.
const MOST_CELLS_IN_A_NOTE = 2;

/** The opening words of a total, footnote, divider or repeated header. Null for any other row. */
export function noteIn(row, cells, headings) {
    const filled = cells.filter(Boolean);
    const isHeader = headings.every(
        (heading, index) => heading === cells[index],
    );
    return isHeader || isNote(row, filled)
        ? filled.slice(0, MOST_CELLS_IN_A_NOTE).join(" ")
        : null;
}

function isNote({ title, status, soldDate, purchaseDate }, filled) {
    if (!title)
        return (
            filled.length <= MOST_CELLS_IN_A_NOTE ||
            filled.some(cell => TOTAL.test(cell))
        );
    if (filled.length === 1 && DIVIDER.test(title)) return true;
    // A record can be called "Total", but nothing is called "March total".
    const mayBeATitle =
        /^(total|sum|average)$/i.test(title) &&
        (status || soldDate || purchaseDate);
    return TOTAL.test(title) && !mayBeATitle;
}
