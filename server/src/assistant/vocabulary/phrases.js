// Each key is a tag, or several, and its value the phrases that mean it. Phrases are separated by
// commas, and each is a regular expression over the first words of synonyms.js, in the singular.
const DEDUCTION = "(all )?(my |the )?(fee|shipping|cost)";
const OUGHT =
    "(should (i|be)|i should( just)?|(do i )?need( to| a| to be)?|to|can i)";
const WHAT_TO = "what (item |(kind|type) of item )?(should i|to)( be)?";

const ASKING = {
    what: "what",
    where: "where, place",
    when: "when, what date, how (long|many day) ago",
    howMuch:
        "how much( of)?, amount( of)?, how many dollar, much, how much worth of",
    howMany: "how many( of)?, number of, count, volume, how big, size of, many",
    howManyDays: "(how many|number of) (different )?day",
    howLong: "how (long|old|many day old), age",
    how: `how( bad| good| well)?, perform, summary, summari[sz]e, overview, recap, stat, number, figure, report, rundown,
        snapshot, tell me about, (good|bad) (day|week|month|year), how (is )?my month, status, detail, result, info,
        information, update, (good|bad|decent), scorecard, highlight, big picture, how am i looking, how did i fare`,
    show: "show, see, any, name, look up, pull up, list of, bring up, display, view my, list (out|off|me)",
    total: "total, sum, combined, together, altogether, add(ed)? up, tally, all told",
    money: "money, dollar",
    item: "(new )?item, something, everything, it all, all of it",
    "which item": "what one",
    should: "should, recommend, suggest",
    need: "need, needed, short, have to",
    will: "will, can i, i can, go to (be|end up), projected, projection",
    "will make": "go to make",
    if: "if, assuming, suppose",
    and: "and, (what|how) about, wb, wbu, also, but, same (item |question )?for",
    instead: "tho, though, instead",
    it: "it, (this|that) (one|item), that, this",
    those: "those, them, these, they, em, their",
    there: `there, then, (that|the same) (month|week|day|year|quarter|period|platform|store|category|source|place)`,
    not: `not( counting| including| include| entered| enter| put| add(ed)?)?, no, miss, unknown, blank, except, excluding,
        exclude, without, beside, other than, (apart|aside) from, outside( of)?, ignoring, (leave|leaving) out,
        (everything|everywhere|all) but, lack(ing|ed)?, not (know|fill(ed)? in|set)`,
    only: "only, just",
};

const EVENTS = {
    sell: "sell, move, offload(ed)?, unload(ed)?",
    oneSale: "in (one|a single) sale",
    sale: "sale, cha ?ching",
    flip: "flip, deal, score",
    buy: "buy, find, pick(ed)? up, pickup, add(ed)?, (i|to) (source|thrift|shop), thrifting, shopping, (new|buy|to)( new| my)? inventory",
    haul: "haul",
    pay: "pay( out)?, (cost|run) me, set me back, dropped on, (put|sunk) (in|into)( inventory)?, shell(ed)? out, invested, (did|have) i invest",
    make: "make, pull, bring",
    take: "take, accept, offer(ed|ing)?, lowball(ed)?",
    get: "get",
    go: "go",
    keep: "keep",
    takeIn: "(bring|take|pull|rake|come) in",
    charge: "charge( me)?",
    onStock: "(on|for)( new| my)? inventory",
    have: "i (currently )?(have|own), (have|do) i get",
    list: "list, (new )?listing, put up",
    return: "returns, i return, return count, a return, (come|sent|send) back",
    lose: "lose, go miss",
    donated: "donate, give away",
    kept: "keep for myself, personal use",
    removed:
        "removed, removal, written off, wrote off, thrown out, threw (out|away)",
};

const STATES = {
    stock: `(ending |closing )?inventory, closet, unsold, on hand, still (have|get|own), yet to sell, left (over|to sell),
        leftover, on (the|my) (shelf|shelve), sit( on| around| there)?, hold( on| onto)?, carrying,
        (lying|laying|hanging) around, take up space, on the book, own, in storage, piling up`,
    left: "left, remaining",
    listed: `active, live, up for sale, (have|is|are) for sale, (currently|still) (list|up|for sale), (been|have) up,
        i have list, (is|are) up for grab, on the market`,
    unlisted: `unlisted, (death|money) ?pile, backlog, draft, (still )?(need|waiting|left|yet|have) to (be |get )?list,
        need listing, ready to (be )?list, un listed`,
    delisted: "marked (as )?unsold, delisted, ended listing",
    stale: `stale, dead ?(inventory|stock|weight), old, aging, aged, stagnant, slow (mover|move), (collecting|gathering) dust,
        too long, forever, (for )?a (while|long time), slow( seller| sell| to sell)?, lingering, languishing, age(d)? out,
        shelf warmer`,
    loss: `lose money, loss, l, ls, loser, unprofitable, negative( profit)?, underwater, bad (buy|flip),
        (below|under|less than) (cost|(what )?i pay), in the red, take a hit`,
    profitable: "profitable",
    unclear: "(for )?more than (i pay|it cost|they cost|cost), my cut",
    "buy free": "(get )?for free, freeby",
    noCost: "uncosted, (need|forget to (add|enter)) (a |the )?cost",
};

const FIGURES = {
    profit: `(gross )?profit, profitability, income, clear, pocket, gain, in the (green|black|red), money ?maker,
        turn(ed)? a profit, (did|have|am) i break even, lucrative, come out ahead, walk(ed)? away with, banked,
        (end(ed)? up|come (away|out)|left) with, make out, in my pocket, winnings`,
    net: "net( profit| income| make)?, take home, bottom line, (real|true) profit, p and l, pnl, profit and loss",
    netProfit: `(once|with) (my )?expense (are )?(take out|included),
        (left )?(after|minus|less|including) (all )?(my |the )?(fee and )?(expense|overhead|everything),
        when all is said and do, all in, after (all )?(my )?(cost|fee|shipping)( shipping)? and expense`,
    afterFees: "(left )?(after|minus) (all )?(my |the )?fee",
    afterCosts: `(left )?(after|minus|less) ${DEDUCTION}( (and )?${DEDUCTION})*, before (my )?expense`,
    beforeFees: "(before|without|not counting|excluding) (any |my |the )?fee",
    revenue:
        "revenue, gross( sale| revenue| income)?, gmv, in dollar, proceed, turnover, total money in, sale volume, top line, in sale",
    payout: `payout, pay me, pay out to me, get pay( out)?, been pay, net (sale|revenue),
        (revenue|sale|gross) (after|minus|less) fee, deposited`,
    roi: "roi( percent)?, (rate of |kind of )?(return|roi), returns? on (my )?(investment|money), bang for (my|the) dollar, markup",
    margin: "(kind of )?(gross )?(profit )?margin( percent)?",
    fees: "(sell |seller |final value |platform |marketplace |take in )?fee, commission, (take|make) (from|off|off of) me, cut",
    "most fees": "(take|charge)( me)? the most( money| in fee| from me)?",
    "lowest fees": "(cheapest|cheaper) to sell",
    shipping: "shipping( cost| fee| shipping)?, cost (of|to) shipping",
    feesAndShipping:
        "fee (and|plus) shipping, shipping (and|plus) fee, sell cost",
    shippingCharged: `shipping (collected|income|revenue), ((did|do|have) i charge|collect(ed)?) (buyer )?(for|in) shipping, buyer pay (me )?(for |in )?shipping,
        shipping (did|have) (buyer pay|i (charge|collect(ed)?))`,
    cost: "(item )?cost( basi)?, buy (cost|price), (total|my) investment, capital",
    "howMany sale perUnit week":
        "how often do i (sell( something)?|(make|get) a sale)",
    "opening stock": "(beginning|opening|starting) inventory",
    "cost stock": "tied up, stuck, locked up, do i have invested",
    cogs: "cogs, cost of (my |the )?(item sell|sale)",
    soldPrice:
        "(sale|sell) price, (sell|go|get) for, sell (something|any|(a |one )?item) for, fetch(ed)?",
    "average soldPrice":
        "asp, aov, average (sale|ticket)( value| size| price| amount)",
    listPrice: "(list|listing|asking|full) price, asking, priced",
    price: "price, price point",
    worth: "worth, (retail )?value, valued, valuable, valuation",
    potential:
        "(potential|expected|unreali[sz]ed|estimated|possible) profit, profit potential, stand to make",
    speed: `(how many |number of )?(day|time) (to|until|before) (sell|sale|flip), take (me )?to (sell|move|flip),
        in how many day, how (fast|quick|quickly), turnaround( time)?, speed, sell time,
        (sit )?(before|until) (they |it |item |something )sell, (sit|stay)( list| around)? before (sell|i sell( them)?),
        sell speed, time on (the )?market, day on (the )?market, (from|between) list(ing)? (to|and) (sell|sale), to move,
        turn around`,
    sellThrough:
        "sell ?through( rate| percent)?, str, turnover rate, inventory turnover",
    refund: "refund",
    "return percent": "return rate",
    expense:
        "(business )?expense, overhead, outgoing, (running|business|other) cost",
    "expense by category": "where (is|do|did) (all )?(my|the) money go",

    average: "average, (per|each|a) (item|flip), apiece",
    "average sale": "(per|each) sale",
    median: "median",
    percent: "percent, share, portion, fraction, proportion, rate",
};

const ORDERS = {
    best: `best, top, better, winner, winning, killing it, number (1|one), home run, leading, rank(ed|ing)?, focus(ing)?( my (effort|time|energy))?,
        best to worst, favou?rite, mvp, standout, most successful`,
    worst: `worst, worse, bottom, stop, avoid, quit, drop, ditch, skip, underperforming, (is|are) a waste of (my )?(time|money), worst to best`,
    "best flip": "(biggest |best )?win",
    "worst flip": "(biggest |worst )?(flop|dud|mistake|regret)",
    most: "most( of)?, more( of)?, mostly, most often, main, primary",
    fewest: "fewest, fewer, least, less( of)?",
    highest:
        "highest, higher, biggest, bigger, largest, max, maximum, record, peak",
    lowest: "lowest, lower, smallest, min, minimum",
    "most sell":
        "(best|top|biggest) seller, bestseller, sell (the )?(best|better|well), busiest, most popular",
    "fewest sell": "worst seller, sell (the )?worst, quietest",
    "highest price": "(most|more) expensive, priciest",
    "lowest price": "least expensive, cheapest, cheaper",
    "lowest speed":
        "fastest, faster, quickest, quicker, sell (fast|quick|quickly)",
    "highest speed": "slowest, slower, (take )?(the )?(longest|longer) to sell",
    "highest howLong": "longest, longer, oldest",
    "highest roi": "(best|highest|better) returns",
    latest: "last( time)?, latest, newest, (most )?recent, most recently",
    "when latest":
        "(how long|how many day|day)( have it been)? since( my last| i last)?",
    first: "(very )?first, earliest",
    "when first sale":
        "how long have i been (sell|flip|reselling|do this|in business), when did i start( sell| flip| reselling)?",
    second: "second, 2nd",
    third: "third, 3rd",
    vs: `vs, or, than, compare, difference( between)?, between, beat, beating, stack up, ahead of, relative to,
        outperform(ing|ed)?, measure up, hold up`,
    trend: `trend, trending, grow, improving, improved?, increasing, increased?, decreasing, decreased?, declining, dropping,
        dropped, changed?, (go|trending) (up|down)( or down)?, get (better|worse)( or worse)?, better or worse,
        more or less, slowing( down)?, picking up, pick(ed)? back up, slow(ed)? down, rising, falling, climbing up,
        gain(ed)? or lose, improvement`,
    upOrDown: "up( or down)?, down",
    others: "(the |my )?other( platform| category| source| one)?, the rest, (everything|everywhere|anywhere) else",
};

const GROUPS = {
    by: "(sort(ed)? )?by, per, each, every, across, breakdown( by| of)?, break down( by)?, split( by)?, in term of, based on",
    platform:
        "(sell |sale )?(platform|channel), site, website, marketplace, app, venue, place to (sell|list)",
    category:
        "category, (kind|type|sort) of item, item type, (kind|type) of (inventory|merch), merch type",
    source: `(buy )?source, (thrift )?(store|shop), (buy )?(spot|location), supplier, thrift, vendor, (thrift|buy) place,
        place to (source|buy|shop|thrift)`,
    brand: "brand",
    weekday: "day of (the )?week, weekday",
    day: "(in (a|one) (single )?)?day",
    week: "(in (a|one) (single )?)?week",
    month: "(in (a|one) (single )?)?month",
    quarter: "quarter",
    year: "(in (a|one) (single )?)?year",
    "it by": "break (it|that|this) down( by)?",
    "by day": "daily",
    "by week": "weekly, week by week",
    "by month": "monthly, month (to|by) month, over time",
    "by quarter": "quarterly",
    "by year": "yearly, annual, annually",
    "perUnit day": "(per|a) day",
    "perUnit week": "(per|a) week",
    "perUnit month": "(per|a) month",
    "perUnit year": "(per|a) year",
    "best category": `${WHAT_TO} (buy|source|flip|sell|focus(ing)? on|look(ing)? for|inventory up on)( more( of)?| next)?, bread and butter`,
    "worst category": `${WHAT_TO} ((stop|avoid|quit|not)( buy| sell)?|buy less( of)?)`,
    "best weekday sell": "best day to sell",
    "best source":
        "where should i( be| go)? (buy|source|shop|shopping|thrift|thrifting|go)( more| next)?",
    "best platform": "(where|what platform) should i( be)? (sell|list)( more)?",
};

const SUBJECTS = {
    goal: `(above|below|over|under|away from) (my |the )?(goal|target), (monthly |month )?(goal|target),
        (miss|beat) (my |the |a )?(profit )?(goal|target), (on|off) (track|pace), pace, pacing, (ahead or )?behind,
        progress, am i close, how (close|far)( away| off| behind| ahead| along)?, (how much )?(further|farther)( to go)?,
        on schedule, there yet, enough`,
    minProfit: "(minimum|min) profit( per flip)?( setting| set)?, setting",
    breakEven: `(not|without) (lose money|take a loss), break ?even( price| point)?, (lowest|least|minimum|min)( price| offer)? i (can|will|should)( take| go| accept| do| sell)?,
        how low( can| will| should)? i( can)? go, floor( price)?, bottom dollar`,
    worthIt: `worth (it|my (time|while)|the (time|effort|trip|hassle|drive|fee)|keep|go to|sell|buy|flip|using|do), worthwhile,
        bother, pay off, any good, waste of (my )?(time|money), should i keep (go|sell|buy|using),
        worth (sell|flip|buy) (on|at), worth continuing, make sense, keep (sell on|go to)`,
    reprice: `${OUGHT} (mark(ed)? ?down|discount(ed)?|repriced?|repricing|relist|liquidate|donate|get rid of|put on sale|clear out)( first| next| today| this week)?,
        ${OUGHT} (price (drop|cut)|(drop|lower|cut|reduce) (the |my |in |any )?price), reprice, markdown,
        price (should i|to) (drop|lower|cut|reduce), overpriced, priced too high, price (drop|cut|reduction)( candidate)?,
        need attention, ${OUGHT} (refresh|relisting|discounting|marking down|lower|reduce|purge|adjust)`,
    listNext: `(should i|to) list (first|next|today), should i list,
        (should i( be)?|to|do i) list( first| next| today)( first| next)?, should i be listing( first| next)?, next to list,
        should i (work on|tackle|prioriti[sz]e)( listing)?( first| next| today)?`,
    bin: `what (bin|shelf|tote|box|sku), (bin|sku) number, sku, stored, located, where (can|do) i find the,
        where did i (put|store|leave), whereabout, stashed, where did i stash, (storage|bin) location,
        what (bin|shelf) (did|do) i (put|keep|store)`,
    tax: `tax( time| season| purpose| return| prep)?, (file|filing|ready for) (my )?tax, schedule c,
        (send (to )?my )?(accountant|cpa|bookkeeper),
        for (my )?1099, export my tax, (year end|end of year|annual|yearly|year) (summary|number|report|total),
        tax (filing|year|info|document|paperwork|stuff|item), uncle sam, self assessment, for the (irs|hmrc)`,
};

export const PHRASES = {
    ...ASKING,
    ...EVENTS,
    ...STATES,
    ...FIGURES,
    ...ORDERS,
    ...GROUPS,
    ...SUBJECTS,
};

/** By the category of expense that they name. */
export const EXPENSE_PHRASES = {
    supplies:
        "(shipping |packing |packaging )?(supply|material), packaging, packing",
    mileage:
        "mileage, (how many )?(mile|km|kilomet(er|re))( (did|have) i)?( drive)?, how (far|much) (did|have) i drive",
    travel: "travel",
    advertising: "advertising, ads?, marketing",
    storage: "storage",
    equipment: "equipment",
    fees: "fee expense",
    postage: "shipping expense",
};

/** A word belongs here only if it can never change an answer. */
export const FILLER = `i, me, my, mine, a, the, is, are, am, be, been, being, do, did, have, to, of, on, in, at, for, from, with, as, into,
    off, out, via, through, during, all, some, about, like, so, so far, yet, still, already, now, right now,
    currently, current, at the moment, rn, atm, actually, actual, really, even, exactly, roughly, approx, approximately,
    again, running, working, shaping up,
    stand(ing)?, seem, entered, issued, processed, received?, tracked, happened, logged, recorded, help me, hit, come,
    one, single, whole, entire, (can|will|do) you, can i (see|get|have), i (want|need|like) to (know|see),
    wanna (know|see), tell, give, let, lemme, know, say, think, check, find out, figure out, work out, calculate, look,
    looking, wondering, curious, remind, ballpark, manage(d)? to, able to, rack(ed)? up, end(ed)? up, please, pls, plz,
    kindly, thank( you)?, thx, ty, hey, hi, hello, yo, ok, okay, cool, nice, great, lol, bro, dude, man, mate, um, hmm,
    ugh, omg, wait, well, btw, tbh, damn, heck, hell, wtf, honestly, literally, basically, anyway, quick( question)?,
    real quick, or not, or what, business, side hustle, reselling, resale, my (store|shop), someone, somebody,
    (is|are) there, wise, do it take, tend to,
    (across every|(across|from|on|in) all) (of )?(my |the )?(platform|site|app|category|source|store),
    that (i|is|are|have|did), anyone, anybody, here, run, personally, thus far, (up to|until|as of) (right )?now,
    at this (point|time), presently, at present, exact, rough, approximate, grand, cumulative, final, full,
    complete(d)?, successfully, pretty, very, maybe, probably, any idea, i will (like|love) to( know| see)?, want,
    wanna, good (morning|afternoon|evening), howdy, sup, hiya, cheers, sorry, alright, awesome,
    (according to|based on|in) my (records|data|history), history, (back|over) (in|on|at), (kind|sort) of, individual,
    specific, particular, along, yeah, yes, oh, wow, haha, buddy, tagworth, have been, turn out, pan out, amount to,
    on earth, in general, of mine, incurred, associated with, related to`;
