import { SUMMED_FIELDS } from "@tagworth/rules/books";
import { isBlank } from "../csv/cells.js";

const ROWS_TO_SAMPLE = 200;
const LONGEST_VALUE = 50;
const LOOKS_LIKE = {
    date: /^\d+[-/.] ?\w+[-/.] ?\d+|^\d+\/\d+$|^20\d{6}$|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W+\d+\w*(\W+\d+)*( ?[ap]m)?$/i,
    amount: /^\W*([a-z]{1,3}\W+)?[\d.,' ]+(e[-+]?\d+)?\W*([a-z]{3})?$/i,
};

// Figures that Tagworth works out itself, and anything about the buyer.
const NEVER_IMPORTED =
    /\b(profit|net|roi|margin|percent|rate|tax|days|after|tracking|address)\b|^(buyer|customer)\b(?!.*(ship|postage))/;

// A guess that `needs` another field applies only once that field has a column.
const guessOf = kind => (field, heading, needs) => ({
    kind,
    field,
    heading,
    needs,
});
const [text, date, amount] = ["text", "date", "amount"].map(guessOf);

// Earlier guesses win, so vague headings come last and take what is left.
const GUESSES = [
    text("title", /\btitle\b|^(item|product)( name)?s?$/),
    text(
        "title",
        /^(name|what|article|artikel|listing)\b|\bdesc(ription)?\b|^items? (sold|bought|purchased)$/,
    ),
    text("category", /\bcategory\b|^(item )?type$/),
    text("status", /\bstatus\b/),
    text("currency", /^currency$/),
    text("notes", /^(my |item )?(notes?|comments?|memo)$/),
    amount("quantity", /^(qty|quantity|units)\b/),
    date(
        "listedDate",
        /^(?=.*\b(list|posted)).*\bdate\b|^(listed|posted)( on)?$/,
    ),
    date(
        "purchaseDate",
        /^(?=.*\b(purchas|bought|buy|acqui|sourc|in\b)).*\bdate\b|^(purchased|bought|acquired|sourced)( on)?$/,
    ),
    date("soldDate", /^(?=.*\b(sold|sale|sell|order|out\b)).*\bdate\b/),
    date("soldDate", /^(when )?sold( on)?$/),
    amount(
        "shippingCharged",
        /^(?=.*\b(ship|postage)).*\b(charged|buyer|customer|income|collected|received)\b/,
    ),
    amount(
        "shipping",
        /\b(ship|shipping|postage|label)\b(?! (date|service|method|to)\b)/,
    ),
    amount("fees", /\b(fees?|commission|fvf)\b/),
    amount(
        "listPrice",
        /\b(list(ed|ing)?|asking) (price|for|at)\b|^(list|listed|asking)$/,
    ),
    amount(
        "soldPrice",
        /\b(sold|sales?|sell(ing)?|final) (price|for|amount|total)\b|\b(price|amount) sold\b/,
    ),
    amount(
        "soldPrice",
        /^(gross |total )?(sold( at)?|sales?|revenue|gross|income)$/,
    ),
    amount("cost", /\b(cost|cogs?)\b/),
    amount(
        "cost",
        /\b(paid|spent|invested|investment)\b|^(purchased?|buy(ing)?|bought)( (price|for|at|amount))?$/,
    ),
    // Beside a column for the cost, this is what the buyer paid.
    amount("soldPrice", /^purchase price$/, "soldDate"),
    text(
        "platform",
        /\b(platform|marketplace|site|channel|venue|app)\b|^(where sold|sold (on|at|via|where))$/,
    ),
    text(
        "source",
        /\b(source|sourced|store|shop|vendor|supplier|where)\b|^(bought|purchased?) (at|from|location)$/,
    ),
    text("status", /^sold( y n)?$/),
    amount("soldPrice", /^(item |unit )?(price|amount)( each)?$/, "soldDate"),
    amount("soldPrice", /^(item |unit )?(price|amount)( each)?$/, "fees"),
    amount("listPrice", /^(item |unit )?price( each)?$/),
];

/** How many of a row's cells read as a heading that sellers use. */
export function countKnownHeadings(names) {
    const isKnown = words =>
        words === "date" || GUESSES.some(({ heading }) => heading.test(words));
    return names.map(headingWords).filter(isKnown).length;
}

/** The field that each column of a home-made sheet seems to hold, or null. */
export function guessFields(names, rows) {
    const sample = rows.slice(0, ROWS_TO_SAMPLE);
    const columns = names.map(headingWords).map((words, index) => ({
        words,
        guesses: guessesFor(
            words,
            sample.map(row => row.cells[index] ?? ""),
        ),
        field: null,
    }));
    const isPlaced = field => columns.some(column => column.field === field);

    for (const guess of GUESSES) {
        const { field, needs } = guess;
        for (const column of columns.filter(({ guesses }) =>
            guesses.includes(guess),
        )) {
            const isOpen = SUMMED_FIELDS.includes(field) || !isPlaced(field);
            if (isOpen && (!needs || isPlaced(needs))) column.field ??= field;
        }
    }
    placeBareDates(columns, isPlaced);
    SUMMED_FIELDS.forEach(field => dropPartsOfTotal(columns, field));
    return columns.map(column => column.field);
}

function headingWords(name) {
    return name.replaceAll("_", " ").replace(/ (usd|cad|gbp|eur|aud)$/, "");
}

/** Where a heading such as "Sold" fits several guesses, the column's cells choose between them. */
function guessesFor(words, cells) {
    if (NEVER_IMPORTED.test(words)) return [];
    const byHeading = GUESSES.filter(({ heading }) => heading.test(words));
    const filled = cells.filter(cell => !isBlank(cell));
    if (filled.length === 0) return byHeading;

    const kind = kindOf(filled);
    const byCells = byHeading.filter(guess => guess.kind === kind);
    // Odd cells under "Cost" are reported row by row, but "Shipping" may well hold carriers.
    return byCells.length > 0
        ? byCells
        : byHeading.filter(
              guess => guess.kind !== "text" && !/^shipping/.test(guess.field),
          );
}

function kindOf(cells) {
    const isMostly = kind =>
        cells.filter(cell =>
            LOOKS_LIKE[kind].test(cell.slice(0, LONGEST_VALUE)),
        ).length *
            2 >=
        cells.length;
    return Object.keys(LOOKS_LIKE).find(isMostly) ?? "text";
}

/** Of the columns headed only "Date", the last is the sale's and the first the purchase's. */
function placeBareDates(columns, isPlaced) {
    const bare = columns.filter(column => column.words === "date");
    if (bare.length > 0 && isPlaced("soldPrice") && !isPlaced("soldDate"))
        bare.pop().field = "soldDate";
    if (bare.length > 0 && !isPlaced("purchaseDate"))
        bare[0].field = "purchaseDate";
}

/** "Total fees" already holds the other fee columns. */
function dropPartsOfTotal(columns, field) {
    const summed = columns.filter(column => column.field === field);
    const total = summed.find(column => /\btotal\b/.test(column.words));
    for (const column of summed) {
        if (total && column !== total) column.field = null;
    }
}
