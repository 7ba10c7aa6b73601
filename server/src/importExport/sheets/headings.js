// The headings that sellers give their columns, in lower case and without punctuation.
import { PRICE_FIELDS } from "./rowAmounts.js";

export const ABOUT_THE_BUYER =
    /\b(tracking|address)\b|^(?!.*(ship|postage|delivery))((buyer|customer)\b|.*\bfees? (charged to|paid by) (buyer|customer))/;

// Numbers that are not money, or not money that changed hands.
export const NOT_MONEY =
    /\b(roi|margin|markup|days|sku|id|number|upc|isbn|zip|code|size|weight|year|month|custom label|potential|expected|projected|running|cumulative|balance|msrp|rrp|diff|difference|variance)\b|^est(imated)? (profit|net)|\b(market|est|estimated|current|retail) value\b/;

export const ESTIMATE = /\b(est|estimated?|quoted?)\b/;
export const PER_UNIT = /\b(each|ea|unit|per)\b/;
export const WHOLE_ROW = /\b((sub)?total|lot|revenue|gross|sales)\b/;
export const MAY_HOLD_SHIPPING = /\b(total|gross|revenue|income)\b/;
export const MAY_HOLD_TAX = /\b(total|gross)\b/;
export const EXTRA_FEE =
    /\b(ads?|advertising|promot\w+|boost\w*|listing|insertion|other|misc)\b/;
// These don't say who paid.
export const BARE_SHIPPING =
    /^(shipping|ship|delivery|s h|p p)( (and )?handling)?( paid| price| amount| charges?| fees?| in)?$/;

/**
 * @typedef {object} Guess
 * @property {string} kind What the column's cells look like: text, date or amount. A code can be anything but money.
 * @property {string} field
 * @property {RegExp} heading
 * @property {string[]} [needs] It applies only once one of these fields has a column.
 * @property {string[]} [unless] It doesn't apply once one of these has a column.
 * @property {(?string)[]} [or] What the column is read as if the sheet's own totals say so.
 */
const guessOf = kind => (field, heading, options) => ({
    kind,
    field,
    heading,
    ...options,
});
const [text, code, date, amount] = ["text", "code", "date", "amount"].map(
    guessOf,
);

// A heading that fits one of these patterns can have only the guesses beside it.
export const SPECIAL_HEADINGS = [
    {
        pattern: /\b(percent(age)?|pct)\b|(?<!flat )\brate\b/,
        guesses: [
            amount("feePct", /\b(fees?|commission|fvf)\b/, {
                needs: PRICE_FIELDS,
                or: ["fees"],
            }),
        ],
    },
    {
        pattern:
            /\b(profit|gain|p l|pnl|net(?! cost)|payout|earnings?|proceeds|after|take home)\b/,
        guesses: [
            amount("payout", /^(?!.*\b(profit|gain|p l|pnl|each|per|tax)\b)/),
            amount(
                "profit",
                /^(?!.*\b(gross|each|per)\b).*\b(profit|gain|p l|pnl)\b/,
                { needs: PRICE_FIELDS },
            ),
            amount("total", /^gross profit$/),
        ],
    },
    {
        pattern:
            /\bfees? (and |plus )?(shipping|postage)$|^total (shipping|postage) (and|plus) fees?$/,
        guesses: [
            amount("fees", /fee/, { unless: ["fees", "shipping"] }),
            amount("total", /fee/),
        ],
    },
];

// Earlier guesses win, so vague headings come last and take what is left.
export const GUESSES = [
    text("title", /\btitle\b|^(item|product)( name)?s?$/),
    text(
        "title",
        /^(name|what|article|artikel|listing( name)?$)\b|\bdesc(ription)?\b|^items? (sold|bought|purchased)$/,
    ),
    text("title", /^(details|expense( name)?)$/),
    text("category", /\bcategory\b|^(item )?type$/),
    text("status", /\bstatus\b/),
    code(
        "sku",
        /^((item|product|seller|my) )?sku( number| code)?$|^custom label( sku)?$/,
    ),
    code(
        "bin",
        /^((storage|warehouse|inventory|stock) )?(bin|shelf|tote|location)( location| number| no)?$|^storage$|^box (number|no)$/,
    ),
    text("currency", /^currency$/),
    text("notes", /^(my |item )?(notes?|comments?|memo)$/),
    amount(
        "quantitySold",
        /^(total )?(qty|quantity|units|pcs|count) sold$|^sold (qty|quantity)$/,
    ),
    amount(
        "quantityLeft",
        /^(qty|quantity|units|pcs|count) (available|in stock|on hand|left|remaining)$|^(available|remaining) (qty|quantity)$/,
    ),
    amount("quantity", /^(qty|quantity|units|pcs|count)$/, {
        needs: ["quantitySold"],
        unless: ["quantityLeft"],
        or: ["quantityLeft"],
    }),
    amount(
        "quantity",
        /^(qty|quantity|units|pcs|count)( bought| purchased| ordered)?$|\b(qty|quantity)$/,
    ),

    date(
        "listedDate",
        /^(?=.*\b(list|posted)).*\bdate\b|^(listed|posted)( on| at)?$/,
    ),
    date(
        "purchaseDate",
        /^(?=.*\b(purchas|bought|buy|acqui|sourc|in\b)).*\bdate\b|^(purchased|bought|acquired|sourced)( on| at)?$/,
    ),
    date(
        "soldDate",
        /^(?=.*\b(sold|sale|sell|out\b)).*\bdate\b|^(when )?sold( on| at)?$/,
    ),
    date("soldDate", /^(?=.*\b(order|transaction)).*\bdate\b/),

    amount(
        "soldTotal",
        /\b(price|sale|sold|total)\b.*\b(inc|incl|including|with|plus) (ship|postage)/,
    ),
    amount(
        "extraCost",
        /\b(inbound|repairs?|cleaning|grading|parts|restoration|buyer s premium|purchase (tax|shipping))\b/,
        { or: [null] },
    ),
    amount(
        "tax",
        /^(?!.*\b(fees?|price|cost|before)\b).*\b(tax(es)?|vat|gst)\b/,
        {
            or: ["fees", "extraCost"],
        },
    ),
    amount("feeCredit", /\bfees? (credit|refund)(s|ed)?$/, { or: [null] }),
    amount("refund", /^(amount )?refund(s|ed)?( amount)?$/, { or: [null] }),
    amount(
        "shippingCharged",
        /^(?=.*\b(ship|postage|delivery)).*\b(charged|buyer|customer|income|rev|revenue|collected|received|credits?)\b/,
        { or: ["shipping", null] },
    ),
    amount("shipping", BARE_SHIPPING, {
        or: ["shippingCharged", "extraCost", null],
    }),
    amount(
        "shipping",
        /\b(packaging|packing|supplies|materials|mailers?|handling)\b/,
        { or: ["extraCost", null] },
    ),
    amount(
        "shipping",
        /\b(ship|shipping|postage|labels?|delivery|courier|usps|ups|fedex)\b(?! (date|service|method|to|time)\b)/,
        { or: ["shippingCharged", "extraCost"] },
    ),
    // A rate of 13% can be written 0.13.
    amount("fees", /\b(fees?|commission|fvf)\b/, { or: ["feePct"] }),
    amount(
        "fees",
        /^(ads?|advertising|promoted( listings?)?|promotion|boost|selling|listing|other|misc) (costs?|spend|expenses?)$|^(ads|advertising)$/,
        { or: [null] },
    ),

    amount(
        "listPrice",
        /\b(list(ed|ing)?|asking|target) (price|for|at)\b|^(list|listed|asking)$/,
    ),
    amount(
        "soldPrice",
        /\b(sold|(re)?sales?|sell(ing)?|final) (price|for)\b|\b(price|amount) sold\b/,
    ),
    amount(
        "soldPrice",
        /^(gross |total |item |product )?(sold( at)?|sales?|revenue|gross|income|money in)( amount| total| value| revenue)?$/,
    ),
    amount(
        "cost",
        /^(my |our |item |unit |product |purchase |buy )?(cost|cogs?)( of \w+( sold)?| price| basis| paid| each| per \w+)?$/,
    ),
    amount(
        "cost",
        /^(?!total).*\b(paid|spent|invested|investment)\b|^(item |unit )?(purchased?|buy(ing)?|bought)( (price|for|at|amount))?( each| per \w+)?$/,
    ),
    amount("cost", /^(supplier|wholesale|acquisition|source|thrift) price$/),
    amount("cost", /^(?!.*\btotal\b).*\b(cost|cogs?)\b/),
    amount("cost", /\b(costs?|cogs?|paid|spent|invested|investment)\b/),
    amount("fees", /^(total )?expenses?$|^money out$/, {
        unless: ["fees"],
        or: [null],
    }),
    // Beside a column for the cost, this is what the buyer paid.
    amount("soldPrice", /^purchase price$/, { needs: ["soldDate"] }),
    amount(
        "soldPrice",
        /^(item |unit |product )?(price|amount|subtotal)( each| per \w+)?$/,
    ),
    amount("soldPrice", /^(order |grand |item |line )?total( price| amount)?$/),
    amount(
        "total",
        /^(order |grand |item |line |sales? )?total( price| amount| paid| costs?| sales?( amount)?)?$|^payment amount$/,
    ),

    text(
        "listings",
        /^(cross ?)?(listed|posted)( on| to| where)$|^where listed$|^listing (platform|site)s?$|^(platform|marketplace|site)s$/,
    ),
    text(
        "platform",
        /\b(platform|marketplace|site|channel|venue|app)\b|^(where sold|sold (on|at|via|where))$/,
    ),
    text(
        "source",
        /\b(source|sourced|store|shop|vendor|supplier|where)\b|^(bought|purchased?) (at|from|location)$/,
    ),
    text("status", /^(is )?sold( y n)?$/),
    code("isReturned", /^(is |date )?(returned|refunded)( y n)?$/),
    code("isDonated", /^(is |date )?donated( y n)?$/),
];
