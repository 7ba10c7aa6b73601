import { CHEAP_TO_SELL, MARK_DOWN, TIED_UP } from "./measures.js";

export const STATUS_PHRASES = {
    stock: `unsold, in (my )?inventory, on hand, still (have|get|own), (current|remaining) inventory, remaining,
        left( over| to sell)?, leftover, yet to sell, on (the|my) (shelf|shelve), ${TIED_UP}`,
    listed: `active, live, (up )?for sale, (currently|still) (list|up), (been|(do )?(i )?have|is|are) up, ${MARK_DOWN}`,
    sourced: `unlisted, (death|money) ?pile, backlog, draft,
        (do i (still )?)?(need|needed|waiting|left|yet|have) to (be |get )?list, need listing, what should i list( first| next| today)?`,
    unsold: "marked (as )?unsold, delisted, ended listing",
};

/** Questions with an answer of their own kind. */
export const INTENT_PHRASES = {
    goal: `(monthly )?goal, miss(ed)? (my |the |a )?(profit )?(goal|target), (my|monthly|profit|sale|on|hit|the) target, (on|off) (track|pace), pace, pacing,
        (am|are) i (ahead or )?behind, progress, am i close, how (close|far)( away| off| behind| ahead)?, to go, run rate`,
    roiTarget:
        "roi ((above|below|over|under|at) )?(my )?(target|goal), target roi",
    breakEven: `break ?even( price| point)?, (lowest|least|minimum|min)( price| offer)? i (can|will|should)( take| go| accept| do| sell)?,
        how low( can| will| should)? i( can)? go, floor( price)?, bottom dollar`,
    inAndOut:
        "(make|get) (all )?my (money|investment) back, cash ?flow, money flow, money in (and|vs) (money )?out",
    settings: "(minimum|min) profit( per flip)?, setting",
    help: "help, what (can|do) you (do|answer|know|tell me|help with), what can i ask( you)?, who are you, how do this work",
};

const POINTS_BACK =
    "(that|the same) (month|week|day|year|quarter|period|platform|store|category|source|place)";

/** Words whose meaning depends on the rest of the question. */
export const CUE_PHRASES = {
    howMuch: "how much( of)?, total, amount, sum, add up, money, dollar",
    what: "what, who",
    where: "where, place",
    when: "when, what date",
    show: "show, see, any, name, look up, pull up, list of, what one, detail",
    item: "(new )?item, seller, something, everything",
    flip: "flip, deal, score",
    sell: "(do i )?sell, sells, move, (sell|sells|go) for, sell (something|any|(a |one )?item) for, before (they |it )?(sell|sells), (best|top|worst) (sell|seller)",
    habit: "sells, mostly, most of, do i (sell|buy|make|list), (best|top|worst) seller",
    sale: "sale",
    buy: "(do i )?buy, find, pick(ed)? up, pickup, get my, (came|come) from, (i|to) (source|thrift|shop), thrifting, shopping, stop go, (last|should i) go( to)?, look for",
    pay: "pay, cost me, run(ning)? me, set me back, (put|sunk) (in|into), go into, shell(ed)? out",
    get: "get",
    take: "take",
    list: "(do i |did i |have i )?list, (new )?listing, put up, priced",
    make: "(do i )?make, pull, bring",
    have: "(do )?i (currently )?(have|own), am i (hold|carrying)",
    inventory: "(new )?inventory, closet",
    sit: "sit( on| around| there)?, hold",
    price: "price, (most |more |least )?expensive, priciest, cheapest, cheaper",
    loss: "lose( money)?, loss, l, ls, loser, unprofitable, negative( profit)?, underwater, bad (buy|flip), (below|under|less than) (cost|(what )?i pay)",
    stale: `stale, dead ?(inventory|stock|weight|item), old, aging, aged, stagnant, slow (mover|move), (collecting|gathering) dust,
        too long, forever, (for )?a (while|long time)`,
    overview: `how( bad)?, perform, summary, summarize, overview, recap, stat, number, report, rundown, snapshot, tell me about`,
    statement: `(for|do) (my )?(tax|accountant|cpa|bookkeeper|schedule c|1099)( time| season| purpose| return)?,
        tax (number|summary|report|total), accountant, (year end|end of year)( summary| number| report| total)?, p and l, pnl, profit and loss`,
    breakdown:
        "breakdown, break (it |that |this )?down, split, by (day|week|month|quarter|year)",
    worthIt:
        "worth (it|my (time|while)|the (time|effort|trip|hassle|drive)|keep|go to|sell on|buy|using|do), worthwhile, bother, pay off, any good, waste of (my )?(time|money)",
    compare:
        "am i (up|down)( or down)? (from|on|vs), (am i )?ahead of, vs, or, than, compare, difference( between)?, between, beat, beating, stack up",
    slow: "slowest, slower",
    comparative:
        "more, less, fewer, better, worse, higher, lower, faster, quicker, slower",
    others: "(the |my )?other( platform| category| source| one)?, the rest, (everything|everywhere|anywhere) else",
    trend: `trend, grow, improving, improved?, increasing, increased?, decreasing, decreased?, declining, dropping, changed?,
        (go|trending) (up|down)( or down)?, am i (up|down)( or down)? (from|on|vs), get (better|worse), slowing( down)?, picking up, (am i )?ahead of`,
    combined: "combined, together, altogether",
    and: "and",
    not: `not( counting| including| include)?, except, excluding, exclude, excl, without, beside, other than, (apart|aside) from,
        outside( of)?, minus, ignoring, ignore, (leave|leaving|take) out, (everything|everywhere|all|any) but`,
    average:
        "average, (per|a|each|every) (item|flip), (per|each) (sale|listing), apiece, in a average (day|week|month|year)",
    median: "median",
    share: `percent, share, portion, fraction, proportion, rate, ${CHEAP_TO_SELL}`,
    should: "should, recommend, suggest",
    need: "(do i )?need, short",
    must: "do i need",
    direction: "up, down",
    will: "will, go to (be|make|sell|hit|get|end up)",
    if: "if, can i (take|accept|do), offer, offered, offering, accept, lowball, lowballed",
    one: `it, that, this one, (that|this) item, that one, there, then, ${POINTS_BACK}`,
    many: "those, them, these, they, em, their, what one",
    narrows: "just, only",
    continues:
        "(what|how) about, wb, wbu, just, only, tho, though, instead, same( item| question)?, also, but, make it, break (it|that|this) down",
};

/** Words and phrases that change no answer. */
export const FILLER = `i, me, my, mine, you, your, a, the, this, is, are, am, be, been, being, do, did, have, can, may i, to, of, on, in, at,
    for, from, by, with, as, into, off, out, across, via, through, during, each, every, all, some, both, about, like, so, far, yet, still,
    already, now, right now, currently, current, at the moment, rn, atm, actually, really, even, exactly, roughly, approx, approximately, again, go,
    tell, give, let, know, want, wanna, lemme, kindly, buddy, mate, ugh, omg, haha, alright, btw, tbh, tf, ballpark, estimate, say, think, guess, manage(d)? to, able to, rack(ed)? up, check, find out, figure( out)?, calculate, look, looking, wondering, curious,
    remind, please, pls, plz, thank( you)?, thx, ty, hey, hi, hello, yo, ok, okay, cool, nice, great, awesome, lol, bro, dude, man, um, hmm, wait, well, good,
    damn, heck, hell, wtf, honestly, literally, basically, quick question, real quick, business, side hustle, reselling, resale, status, single, someone, somebody,
    (is|are) there, end(ed)? up, sorted, wise, in term of, based on, anyway, or not, or what, come, coming, came, using, use, keep, happened, personally, whole, entire,
    my (store|shop), actual, hit, it (go|all), do it take, regular, one, (across|from|on|in) (all|every) (of )?(my |the )?(platform|site|app|category|source|store), at the (thrift|store|thrift store), that (i|is|are|have|did)`;
