// The headings that sellers give their columns, in lower case and without punctuation.

// Figures that Tagworth works out itself, and anything about the buyer.
export const NEVER_IMPORTED =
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
export const GUESSES = [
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
