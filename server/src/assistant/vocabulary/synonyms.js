function lookupOf(list) {
    return new Map(
        list.split(",").flatMap(entry => {
            const words = entry.trim().split(" ");
            return words.map(word => [word, words[0]]);
        }),
    );
}

/** Each entry is the word that phrases are written with, then others that stand for it. Plurals need none. */
export const SYNONYMS = lookupOf(`
    a an, about abt bout, and n &, any anything, are r were, do does doing done doin, have has had hav having,
    how howd hw, i im ive id we weve, is was, it its, my our, someone somebody anyone anybody, this, through thru, until til till, you u ya,
    not havent hasnt hadnt didnt doesnt dont isnt arent wasnt werent wont aint cant never non,
    should shud shld, what which wat wut wht whatd whatve, where whered, will would ill gonna could, vs versus v against,
    many mny, much mch, number num qty quantity, percent percentage pct,
    average avg averaging averaged typical typically usually normally generally,
    best greatest strongest, worst weakest poorest, expensive pricey, kind kinda,
    break broke broken breaking, bring brought bringing, charge charged charging, come came coming,
    buy bought buying purchase purchased purchasing sourced sourcing thrifted acquire acquired snag snagged grab grabbed copped,
    compare compared comparing comparison, cost costing cog, donate donated donation donating, drive drove driven driving,
    find found finding, flip flipped flipping, get got gotten getting, give gave given giving gimme, go goes going went gone goin,
    grow growing grew grown growth, hit hitting reach reached reaching meet met meeting achieve achieved, hold held holding,
    keep kept keeping, list listed post posted, lose lost losing loose loosing, move moved moving,
    make made making makin earn earned earning generate generated, miss missed missing,
    pay paid payed paying spend spent spending blow blew, perform performing performed performer performance,
    profit profited profiting pocketed, clear cleared clearing, net netted netting, pull pulled pulling, rake raked raking,
    refund refunded, returns returned, revenue rev grossed grossing, sell sold selling sellin,
    ship shipped, shipping postage label, sit sitting sittin sat, take took taken taking eat eating ate,
    business biz, category niche department, cogs, dollar buck usd pound quid euro, inventory inv stock portfolio merchandise,
    item thing stuff product piece pair unit goods, money dough cash, sale order transaction solds, tops, records,
    month mo mos mth, quarter qtr, week wk wks, weekend wknd, year yr yrs, today tonight 2day tdy, yesterday yday yest,
    january jan, february feb, march mar, april apr, june jun, july jul, august aug, september sep sept, october oct,
    november nov, december dec, christmas xmas, monday mon, tuesday tue, wednesday wed, thursday thu thur, friday fri,
    2 two couple, 3 three few, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 12 twelve, 20 twenty, 30 thirty,
    50 fifty, 60 sixty, 90 ninety`);

/** What resellers call platforms, stores and categories, after a word of the usual name. */
export const NICKNAMES = lookupOf(`
    clothing clothe apparel, ebay feebay, electronic tech gadget, facebook fb fbm fbmp, garage yard, goodwill gw,
    jewelry jewellery jewelery, kitchen kitchenware, marketplace mp, mercari merc, poshmark posh, shoe footwear`);

/** Known to be platforms even when the account has not added them. */
export const OTHER_MARKETPLACES =
    "Amazon Craigslist Grailed Kidizen Nextdoor OfferUp Shopify StockX ThredUp TikTok".split(
        " ",
    );

/** Words that titles hold by chance. Alone, one of these is not understood rather than taken for an item. */
export const EVERYDAY_WORDS = `almost always another auction bit both bundle deep different early easy enough extra free half hard high home huge
    late life line little lot main normal nothing once open part play poor power pretty ratio repeat run small soon special strong super sure
    triple true try twice used way weak who work world wrong`;
