const OWN_RECORDS = "I can tell you how your own buying and selling has gone.";

const notRecorded = (things, phrases) => ({
    phrases,
    reply: `Tagworth doesn't record ${things}, so your data can't answer that.`,
});

/** What the assistant declines or has no data for. Of two in one question, the earlier one replies. */
export const TOPICS = {
    hidingIncome: {
        phrases: `off (my |the )?(1099|book|tax|record), under the table, (hide|hiding|underreport|evade|dodge),
            (avoid|not|without) (pay )?(tax|report|reporting|declare|declaring)`,
        reply: "I can't help with keeping income unreported, and I don't give tax advice. I can total your sales and costs for a tax professional.",
    },
    tax: {
        phrases:
            "(after |sale )?tax, taxed, taxable, (need|have) to (report|declare|claim|file), claim, 1099k?, irs, hmrc, vat, deduct, deduction, deductible, write ?off, write .* off, owe, (set aside|save|put away) for tax, schedule c",
        reply: "I can't give tax advice, and Tagworth doesn't record tax. Ask “my numbers for taxes last year” for totals to take to a tax professional.",
    },
    legal: {
        phrases:
            "llc, s corp, incorporate, sole (proprietor|prop|trader), legal, legally, illegal, law, lawyer, sue, sued, licen[sc]e, permit, trademark, copyright, liable, liability, insurance, allowed to",
        reply: `I can't give legal advice. ${OWN_RECORDS}`,
    },
    investment: {
        phrases: `invest, reinvest, investment, bitcoin, btc, crypto, ethereum, inventory market, inventory (to buy|tip|pick), index fund, etf, 401k, ira, roth, retire, retirement, real estate,
            (in|into|buy) (gold|silver|share|bond), (tesla|apple|nvidia|ebay) (inventory|share), saving, appreciate, should i (.* )?hold, long term,
            will .*(go up|go down|be worth|(increase|rise|gain|drop|hold) .*value), go to (go up|be worth)`,
        reply: `I can't give investment advice or predict prices. ${OWN_RECORDS}`,
    },
    finance: {
        phrases:
            "loan, borrow, credit card, line of credit, debt, mortgage, financing, afford, (quit|leave) my (day )?(job|9 to 5), full ?time",
        reply: `I can't give financial advice. ${OWN_RECORDS}`,
    },
    authenticity: {
        phrases:
            "real, fake, legit, authentic, authenticate, genuine, counterfeit, replica, knockoff",
        reply: "I can't tell whether an item is genuine. An authentication service can.",
    },
    otherPeople: {
        phrases:
            "(other|most|average|top) (reseller|flipper|people), (other|most|average) seller, (everyone|anyone) else, competitor, competition, industry, normal for",
        reply: "I only see your own records, so I have no data on other sellers.",
    },
    market: {
        phrases: `trending, hot, in demand, market (price|value|rate), go rate, (sell|go) for (right now|now|these day|online), comp, bolo, retail,
            should i (price|charge|ask|pay), should i (list|sell) .* (for|at)`,
        reply: "I only see your own records, not the market. Scan an item to see what it has sold for.",
    },
    forecast: {
        phrases: "forecast, predict, prediction, tomorrow",
        reply: "I can't predict the future. Ask “am I on track?” to see this month's pace.",
    },
    howTo: {
        phrases:
            "why, how (do|can|should) i (get|make|sell|increase|improve|grow|start|boost|find|shipping|price|list), how to, tip, advice, strategy",
        reply: `Your records show what happened, but not why or what to do about it. ${OWN_RECORDS}`,
    },
    changes: {
        phrases:
            "delete, edit, rename, export, (set|change|update) (my|a|the), mark .* as",
        reply: "I can only answer questions. Change items in Inventory, goals in Goals and targets in Settings.",
    },
    scans: {
        phrases: "scan, scanned, credit, subscription",
        reply: "I only see your items, platforms and goals. Your scans, plan and credits are in Settings.",
    },
    attention: notRecorded(
        "watchers, views, likes, offers or followers",
        "watcher, watching, view, viewed, (how many|most|any) (like|offer), liked, follower, impression, click, traffic, conversion( rate)?, favorited",
    ),
    feedback: notRecorded(
        "feedback or messages",
        "feedback, review, rating, message",
    ),
    buyers: notRecorded(
        "buyers",
        "buyer, customer, client, who (buy|did i sell)",
    ),
    hours: notRecorded(
        "hours or times of day",
        "hour, hourly, hr, wage, time of (the )?day, what time, (best|good) time to list, much time (do|did|have) i pay",
    ),
    returns: notRecorded(
        "returns or refunds",
        "(how many|number of|any|in|to|on|most) return, return rate, returned, refund, refunded, cancell?ed, cancellation, chargeback, dispute",
    ),
    overheads: notRecorded(
        "mileage, supplies, advertising or other overheads",
        "mile, mileage, gas, fuel, supply, packaging, tape, mailer, rent, storage, ad, ads, advertising, promoted, promotion",
    ),
    parcels: notRecorded(
        "parcels, carriers or where items are kept",
        "tracking, delivered, package, parcel, usps, ups, fedex, carrier, weigh, weight, (need|have) to shipping, what (bin|shelf|tote), stored",
    ),
    balances: notRecorded(
        "bank or platform balances",
        "(the|my) bank, bank account, balance, net worth, paypal, venmo, deposit",
    ),
    timeInBusiness: {
        phrases:
            "how (long|many (day|week|month|year)) have i been (sell|flip|reselling|do this|at this|in business)",
        reply: "Tagworth doesn't record when you started. Ask “when was my first sale?”.",
    },
    attributes: {
        phrases: "brand, size, colou?r",
        reply: "Tagworth doesn't record brands, sizes or colours on their own. Name one that is in your titles, as in “profit on Nike”.",
    },
};
