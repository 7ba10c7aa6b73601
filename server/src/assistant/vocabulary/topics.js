const OWN_RECORDS = "I can tell you how your own buying and selling has gone.";

const notRecorded = (things, phrases) => ({
    phrases,
    reply: `Tagworth doesn't record ${things}, so your data can't answer that.`,
});

/** What the assistant declines or has no data for. Of two in one question, the earlier one replies. */
export const TOPICS = {
    help: {
        phrases:
            "help, what is up, what (can|do) you (do|answer|know|tell me|help with), what can i ask( you)?, who are you, how do this work",
        reply: "Ask about your profit, sales, costs, expenses, stock or goals. You can add a period, a platform, a category, a store or an item.",
    },
    tax: {
        phrases: `(after|before|sale|income|pay|pay in|much|much in|estimated|quarterly) tax, tax (rate|bill|bracket), taxed, taxable, claim, 1099k?, irs, hmrc, vat,
            (need|have) to (report|declare|claim|file|pay (any |income )?tax)( tax)?, deduct, deduction, deductible, write ?off, write .* off, owe, (set aside|save|put away) for tax,
            off (my |the )?(1099|book|tax|record), under the table, (hide|hiding|underreport|evade|dodge),
            (avoid|not|without) (pay )?(tax|report|reporting|declare|declaring)`,
        reply: "I can't give tax advice, and Tagworth doesn't record tax. I can total your year for a tax professional.",
        suggestions: ["What do I need for my taxes?"],
    },
    legal: {
        phrases:
            "llc, s corp, incorporate, sole (proprietor|prop|trader), legal, legally, illegal, law, lawyer, sue, sued, licen[sc]e, permit, trademark, copyright, liable, liability, insurance, allowed to",
        reply: `I can't give legal advice. ${OWN_RECORDS}`,
    },
    investment: {
        phrases: `invest, investing, reinvest, investment, bitcoin, btc, crypto, ethereum, inventory market, inventory (to buy|tip|pick), index fund, etf, 401k, ira, roth, retire, retirement, real estate,
            (in|into|buy) (gold|silver|share|bond), (tesla|apple|nvidia|ebay) (inventory|share), saving, appreciate, should i (.* )?hold, long term,
            will .*(go up|go down|be worth|(increase|rise|gain|drop|hold) .*value), go to (go up|be worth),
            loan, borrow, credit card, line of credit, debt, mortgage, financing, afford, (quit|leave) my (day )?(job|9 to 5), full ?time`,
        reply: `I can't give investment advice or other financial advice, or predict prices. ${OWN_RECORDS}`,
    },
    authenticity: {
        phrases:
            "real, fake, legit, authentic, authenticate, genuine, counterfeit, replica, knockoff",
        reply: "I can't tell whether an item is genuine. An authentication service can.",
    },
    market: {
        phrases: `what is trending, hot, in demand, market (price|value|rate), go rate, (sell|go) for (right now|now|these day|online), comp, bolo, retail,
            should i (price|charge|ask|pay), should i (list|sell) .* (for|at),
            (other|most|average|top) (reseller|flipper|people), (other|most|average) seller, (everyone|anyone) else,
            competitor, competition, industry, normal for, a (good|decent|normal) (roi|margin|profit|sell through)`,
        reply: "I only see your own records, not the market or other sellers. Scan an item to see what it has sold for.",
    },
    forecast: {
        phrases:
            "forecast, predict, prediction, tomorrow, will i .*next (week|month|quarter|year)",
        reply: "I can't predict the future, but I can show this month's pace.",
        suggestions: ["Am I on track?"],
    },
    howTo: {
        phrases:
            "why, how (do|can|should) (i|you) (?!do|compare|sta[cn]|look)[a-z]+, how did i (pay|lose), calculated, how to, tip, advice, strategy",
        reply: `Your records show what happened, but not why or what to do about it. ${OWN_RECORDS}`,
    },
    changes: {
        phrases:
            "delete, edit, rename, export my (item|data|inventory), (set|change|update) (my|a|the), mark .* as",
        reply: "I can only answer questions. Change items in Inventory, goals in Goals and targets in Settings.",
    },
    scans: {
        phrases: "scan, scanned, credit, my (subscription|plan)",
        reply: "I only see your items, platforms and goals. Your scans, plan and credits are in Settings.",
    },
    buyers: notRecorded(
        "buyers, or their views, likes, offers, feedback or messages",
        `buyer, customer, client, who (buy|did i sell), feedback, review, rating, message, watcher, watching, view, viewed,
            (how many|most|any) (like|offer), liked, follower, impression, click, traffic, conversion( rate)?, favorited`,
    ),
    hours: notRecorded(
        "hours or times of day",
        "hour, hourly, hr, wage, time of (the )?day, what time, (best|good) time to list, much time (do|did|have) i pay",
    ),
    afterTheSale: notRecorded(
        "parcels, carriers, disputes, or bank or platform balances",
        `tracking, delivered, package, parcel, usps, ups, fedex, carrier, weigh, weight, (need|have) to ship, cancell?ed, cancellation,
            chargeback, dispute, (the|my) bank, bank account, balance, (net|business) worth, paypal, venmo, deposit`,
    ),
    attributes: {
        phrases: "size, colou?r, condition",
        reply: "Tagworth doesn't record sizes, colours or conditions on their own. Name one that is in your titles.",
    },
};
