// Phrases are separated by commas. Each is a regular expression over the words of synonyms.js.
const DEDUCTION = "(all )?(my |the )?(fee|shipping|cost|expense|everything)";
const DEDUCTIONS = `${DEDUCTION}( (and )?${DEDUCTION})*`;

const BEST_DAY_TO_SELL = "best day (to sell|for sale)";
export const CHEAP_TO_SELL = "(cheapest|cheaper) to sell";
const FAST = "fastest, faster, quickest, quicker, soonest";
const SLOW = "slowest, slower";
export const TIED_UP = "tied up, stuck, locked up";
const OUGHT =
    "(should (i|be)|i should( just)?|(do i )?need( to| a| to be)?|to|can i)";
export const MARK_DOWN = `${OUGHT} (mark(ed)? ?down|discount|reprice|relist|liquidate|donate|get rid of|put on sale|clear out),
    ${OUGHT} (price (drop|cut)|(drop|lower|cut|reduce) (the |my )?price)`;

export const MEASURE_PHRASES = {
    profit: `(net |gross )?profit, profitable, profitability, net( income)?, income, take home, bottom line, clear,
        pocket, gain, in the (green|black|red), (am|are) i (up or down|up|down|ahead), (left )?after ${DEDUCTIONS},
        money ?maker, turn(ed)? a profit, (did|have|am) i break even, after all is said and do, lucrative, come out ahead, walk(ed)? away with, (did|do) i (actually )?keep`,
    revenue: `revenue, gross( sale| revenue| income)?, gmv, in (dollar|money), proceed, turnover, (did|have) (buyer|customer) pay( me)?, (make|get) back, recouped, (bring|take|pull|rake|came|come) in, top line,
        before ${DEDUCTIONS}, (total|dollar|in) sale, sale (total|dollar|amount)`,
    payout: "payout, pay out, (revenue|sale|gross) (after|minus|less) fee, net (sale|revenue), get pay",
    count: "how many, number of, count, volume, how often, how big, my (go to|main), busiest, quietest, most (popular|often), (best|top|worst) (sell|seller)",
    roi: "roi( percent)?, (rate of |percent |kind of )?return, return on (my )?(investment|money), (double|doubling) my money, bang for (my|the) dollar, (per|for every) dollar( i)?( pay)?",
    margin: "(net |gross )?(profit )?margin( percent)?, of (each|every) (sale|dollar) do i keep",
    fees: `(sell |seller |final value )?fee, commission, (take|make) (from|off|off of) me, charge me, cut, ${CHEAP_TO_SELL},
        take the (most|least)( money)?( from me)?`,
    shipping: "shipping( cost| fee| expense| shipping)?, cost (of|to) shipping",
    shippingCharged:
        "shipping (charge|collected|income), (charge|collect(ed)?) (buyer )?(for|in) shipping, buyer pay (me )?(for |in )?shipping",
    cost: `cost( basis)?, buy (cost|price), invested, (did|have) i invest, (total|my) investment, capital, money (do i have|have i get) (in|into), 
        (do )?(i )?have (into|in the), ${TIED_UP}`,
    cogs: "cogs, cost of (my |the )?(item sell|sale)",
    expenses:
        "expense, overhead, outgoing, where (is|do|did) (all )?(my|the) money go",
    soldPrice:
        "(sale|sell) price, (sell|sells|go) for, sell (something|any|(a |one )?item) for",
    averageSoldPrice: "asp, aov, (sale|ticket) (value|size)",
    listPrice: "(list|listing|asking|full) price, asking, priced",
    value: "worth, (retail )?value, valued, valuable, valuation",
    potential:
        "(potential|expected|unrealized|unrealised|estimated|possible) profit, (profit )?potential, stand to make",
    daysToSell: `(how many )?(day|time) (to|before|it take to) (sell|sale|flip|move), (do it )?take (me )?to (sell|move|flip), to sell in,
        (day|time) (from|between) (list|listing) (to|and) (sell|sale), how (fast|quick|quickly), turnaround( time)?, speed, sell time, (day|time) on (the )?market, before (they |it )?(sell|sells), ${FAST}, ${SLOW}`,
    daysToList: "(day|time|(do it )?take( me)?) to list",
    daysHeld: "(day |time )?(from|between) buy (to|and)",
    sellThrough:
        "sellthrough( rate| percent)?, str, (inventory )?turnover rate, inventory turnover",
    age: "how (long|old)( ago)?, how (long|many day)( have it been)? since, age, how many day, day (list|hold|in inventory|on hand), longest, longer, shortest",
};

export const RANK_PHRASES = {
    best: `best, top, better, winner, winning, (biggest )?win, killing it, crushing it, mvp, bread and butter, carrying( me)?, number (1|one), home run, leading, rank, ranked, ranking,
        focus, double down, (best|top) (sell|seller), best to worst, ${BEST_DAY_TO_SELL}`,
    worst: `worst, worse, bottom, stop( go)?, avoid, quit, drop, ditch, skip, flop, dud, suck( the most)?, dragging( me down)?, (biggest|worst) (flop|dud|mistake|fail|regret), stay away, underperforming,
        worst (sell|seller), worst to best`,
    most: "most( of)?, more, mostly, my (go to|main), busiest, most (popular|often), take the most( money)?( from me)?",
    fewest: "fewest, fewer, least, less, quietest, take the least( money)?( from me)?",
    highest: `highest, higher, biggest, bigger, largest, max, maximum, record, peak, longest, longer, priciest,
        (most|more) expensive, ${SLOW}`,
    lowest: `lowest, lower, smallest, min, minimum, shortest, cheapest, cheaper, least expensive, ${CHEAP_TO_SELL}, ${FAST}`,
    newest: "last( time| go( to)?)?, latest, newest, (most )?recent, most recently, (how long|how many day|day)( have it been)? since",
    oldest: `oldest, (very )?first, earliest, ${MARK_DOWN}`,
};

export const PLACE_PHRASES = {
    second: "second, 2nd, next",
    third: "third, 3rd",
};

export const GROUP_PHRASES = {
    platform:
        "(sell |sale )?(platform|channel), per platform, site, website, what marketplace, by marketplace, app, venue",
    category:
        "category, (kind|type)( of)?, sort of, per category, bread and butter, item to (flip|buy|sell|resell|source), item type, what make up",
    source: "(buy )?source, (thrift )?(store|shop), (buy )?(spot|location), supplier, thrift, per (source|store)",
    status: "by status",
    weekday: `day of (the )?week, weekday, ${BEST_DAY_TO_SELL}`,
    day: "(by |in (a|one) (single )?)?day, daily",
    week: "(by |in (a|one) (single )?)?week, weekly",
    month: "(by |in (a|one) (single )?)?month, monthly, month to month, over time",
    quarter: "(by )?quarter, quarterly",
    year: "(by |in (a|one) (single )?)?year, yearly, annual, annually",
};

export const PER_PHRASES = {
    day: "(per|a|in a( average)?) day",
    week: "(per|a|in a( average)?) week",
    month: "(per|a|in a( average)?) month",
    year: "(per|a|in a( average)?) year",
};
