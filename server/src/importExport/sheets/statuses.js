// What sellers write about where an item stands. The first pattern that fits decides.
const MEANINGS = Object.entries({
    unpaid: /unpaid|not paid|(awaiting|pending) payment/i,
    unsold: /^(un.?sold|expired|no sale|(did not|didn.t) sell)/i,
    inStock:
        /^(not (yet )?sold|in.?stock|(in )?inventory|(still )?available|on hand|(on )?hold|reserved|(stock|no|n|false)$)/i,
    sold: /^(sold|shipped|delivered|complete|(sales?|sell|income|yes|y|true|x|✓|✔)$)/i,
    listed: /^((re.?)?listed|active|(for|on) sale)/i,
    sourced:
        /^(sourced|draft|unlisted|not listed|to list|death.?pile|needs? )/i,
    purchase: /^(purchased?|bought|buy)$/i,
    expense:
        /^(expense|fee|supplies|packaging|postage|shipping (label|cost|supplies)|subscription|advertising|mileage|rent)s?$/i,
    transfer: /^(payout|transfer|withdrawal)s?$/i,
    donated: /^((re.?)?donat|given away|gave away)/i,
    lost: /^(lost|missing|stolen|damaged|broken|trashed|tossed|discarded|disposed|thrown|writ(e|ten).?off)/i,
    kept: /^(kept|keep|personal|gifted)/i,
});

// Sellers start a status with an emoji or a number, to colour it or sort by it.
const SIGNS_BEFORE_WORDS = /^\P{L}+(?=\p{L})/u;

// Collectors have categories called Advertising and Postage.
const MEANS_OTHER_THINGS =
    /^(yes|no|true|false|.|advertising|postage|packaging|transfers?)$/i;

export const REMOVALS = ["donated", "lost", "kept"];
export const NEVER_A_SALE = ["unsold", "inStock", ...REMOVALS];

/** One of the keys above, or undefined. */
export function meaningOf(status) {
    if (!status) return undefined;
    const wording = status.replace(SIGNS_BEFORE_WORDS, "");
    return MEANINGS.find(([, words]) => words.test(wording))?.[0];
}

/** Whether a cell gives a status under any heading, as "Donated" does and "Yes" does not. */
export function isStatusWord(cell) {
    return Boolean(meaningOf(cell)) && !MEANS_OTHER_THINGS.test(cell);
}

/** A ledger gives each row a type, of which a sale is only one. */
export const isSaleType = cell => /^(sales?|sell|income)$/i.test(cell);
