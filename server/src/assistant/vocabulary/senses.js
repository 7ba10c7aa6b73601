// Words that mean different things in different company. Each entry is a question that needs it, then a
// run (see patterns.js), any conditions, and the tags that the part in brackets stands for there. With no
// tags, it only introduces the next part. They apply in this order, and a word that none takes is left over.
const YES_OR_NO = "edge+any:afterVerb !asking";
const OF_A_TOTAL = `${YES_OR_NO} !item !period:ever !sale:a`;
const ONE_ITEM = "item|sale|flip|buy:singular";
const RANKS_GROUPS = `rank !group|stock|worth !rank+${ONE_ITEM} !rank+any+${ONE_ITEM}`;
const COSTS = "cost|pay|cogs|fees|shipping|expense|return|refund|loss";
const NOT_TO_A_NAME =
    "sell|soldPrice|buy|list|make|cost|lose|refund|return|donated";
const GOODS = "edge|goods|name|dates|held|list|buy|what|howMany|show";

const COMMAND = "sell|buy|add|move|find|refund|return|donate|record|price";

/** These also apply to a follow-up once it is filled in, since its measure may be the last question's. */
export const RANK_SENSES = {
    "My top expenses": `[best:top|rank] ${COSTS} => most`,
    "The bottom month for fees": `[worst:bottom] ${COSTS} => fewest`,
};

export const SENSES = {
    // Words that are not about the records
    "Can you show my profit?": "edge+[you] !you+figure:bare =>",
    "Refund my shoes": `edge+[any:${COMMAND}:imperative]+goods|sale|average => unclear`,
    "I want a refund": "edge|what+[figure:a]+edge => unclear",
    "Order status": "sale|item|roi:singular+[how:number|status] => unclear",

    // What each preposition can attach, and to what
    "Where is the lamp from?": "[where] from+edge !rank => which source",
    "What did I sell the lamp for?":
        "[sell]+goods+for|at+edge !price => soldPrice",
    "What do I list shoes at?":
        "[list:do]+goods+for|at+edge => average listPrice",
    "What do I get for shoes?": "[have+for]+goods => soldPrice",
    "Which platform is the lamp on?":
        "[on|for|from|at]+edge asking|bin !period+on+edge =>",
    "What are my margins like?": "[like]+edge|on|for|period what =>",
    "Profit on shoes": "[on]+any =>",
    "Profit for March": "[for]+any !buy|goods+for+sourceName =>",
    "Profit from shoes":
        "[from]+any !from+fees|shipping|expense !list+from+platformName =>",
    "Spending at Goodwill":
        "[at]+any !sell|donated|return+at+sourceName !sell+any+at+sourceName =>",
    "What did I make off shoes?": "make|profit|money+[off]+name|goods|sale =>",
    "The sale with the best ROI": "[with]+not|rank|bounds|percentBounds =>",
    "What did I make with shoes?":
        "make|profit|how|roi|rank+[with]+name|goal =>",
    "Fees as a percent": "[as]+percent =>",
    "Compare eBay with Poshmark":
        "[and|to|with]+name|period vs !name|period+vs+name|period => vs",
    "What did I have to pay?": "[have:did+to]+pay =>",
    "What do I have to sell?": "[have+to] => need",
    "What do I need to make?": "need+[to] =>",
    "How close am I to my goal?": "[to] goal|breakEven =>",
    "What price to make $10?": "[to]+make|profit|net+amount =>",
    "The best platform to sell shoes": "group|item+[to]+sell|buy rank|end =>",
    "How long for shoes to sell?": "[to+sell] howLong|howManyDays => speed",
    "Which store should I stop going to?": "worst+[go+to] =>",
    "What went to fees?": "[go|lose|loss+to]+figure|feesAndShipping => pay",
    "Fees paid to eBay": "pay|fees+[to]+platformName =>",

    // Small words
    "What did shipping cost me?":
        "show|get|take|lose|cost|shipping|profit|net+[me] =>",
    "How is eBay performing?": "[how:perform|performing|performed] how:how =>",
    "List my sales": "edge+[list|make:list|pull]+any !edge+any:i => show",
    "Only on eBay": "edge+[only]+filter => and",
    "This year only": "filter+[only]+edge !list+platformName+only =>",
    "What did I just sell?": "[only:just] !list =>",
    "Items that sold":
        "goods|filter|sale|flip|held|have|list|show+[it:that]+any =>",
    "The category that sells most": "group+[it:that]+any !rank+group =>",
    "How long does it usually take to sell?":
        "[it] speed|take !named average|item =>",
    "How's it going?": "how+[it]+go =>",
    "It's tax time": "edge+[it:its] =>",
    "Items missing their cost": "not+[it|those] =>",
    "The shoes category": "categoryName+[category:bare] =>",
    "My eBay store": "platformName+[platform|source:bare] =>",
    "eBay sales in 2026 for my 1099":
        "filter+[tax]+edge platformName period revenue|sale|fees =>",
    "Number sold": "[how:number]+sell|list|buy|return => howMany",
    "My last return": "howMany|show|end+[roi:return:bare] => return",
    "My best performing brand": "rank+[how] =>",
    "Which brand performs best?": "group+[how]+rank =>",
    "My Goodwill haul": "filter+[haul] => buy",
    "What do I make on a sale?":
        "[sale:a:on|from|for|is] !bounds => average sale",
    "Fees on one sale": "figure+[item|sale:one|single|some] !rank => unclear",
    "Bad sales": "[how:good|bad]+sale|flip|item:bare => unclear",
    "Is that good?": "it+[how:good|bad] => unclear",
    "Cost of goods": "[cost+item:goods] => cogs",

    // Ranks and numbers
    "My oldest sale":
        "[highest:oldest+howLong]+item|sale sell|sale !not => first",
    "How old is my oldest item?": "[howLong]+highest+howLong =>",
    "Top 5 oldest": "[best:top]+amount+rank|end => show",
    ...RANK_SENSES,
    "My slowest month": "[highest:slowest+speed] unit|weekday => fewest sell",
    "Best-selling brand": "[best]+sell:bare => most",
    "Worst-selling brand": "[worst]+sell:selling !should => fewest",
    "Did I buy more than I sold?": "[buy+most]+vs+sell => howMany buy",
    "Did I sell more than I bought?": "[sell+most]+vs+buy => howMany sell",
    "Did I spend more than I made?": `figure+[most|highest]+vs+figure ${YES_OR_NO} =>`,
    "If I pay 5": "buy|pay|cost+[amount] => costAmount",
    "If I buy it for 5": "buy+goods+[amount] => costAmount",
    "And still make 10": "make|profit|net+[amount:bare] => wantedProfit",
    "For $10 profit": "[amount]+profit:bare => wantedProfit",
    "Top 5": "rank|end+[amount:whole] => number",
    "My 5 best": "[amount:whole]+rank|end => number",
    "Which 5 items?": "what|show+[amount:whole]+goods|group => number",

    // Loose verbs
    "How many sales did I record?":
        "[best|worst|highest|group|where|percent|sale|fees|cost:verb] => unclear",
    "What did I score?": "[flip:score|scores|deal|deals] !rank => unclear",
    "What am I selling?": "[sell:selling:am] !period|rank|unit|vs => unclear",
    "What left my inventory?": "[left]+stock:my|the !stock:attached => unclear",
    "How much did I get from eBay?":
        "howMuch|money+[get]+platformName => payout",
    "What did I get at Goodwill?":
        "goods|what|where|when|source|howMany+[get]+period|sourceName|goods|rank|end !sale|price|roi|margin => buy",
    "What ROI did I get?": "[get] !cost|pay|fees|shipping|expense =>",
    "How did May go?": "[go] how|vs|trend|goal =>",
    "How many shoes do I have?":
        "edge|goods|what|howMany|category|brand+[have]+edge|show|goods|filter|moment|most|fewest|worth|by !sale|sell|return|expense|goal|loss|noCost !not+cost => stock",
    "How much do I have in shoes?": "howMuch|money+[have]+goods !sale => stock",
    "How many sales did I have?": "[have] =>",
    "How many items did I ship?": "[ship:verb] howMany => sell",
    "How many listings sold?": "howMany+[list]+sell => item",
    "What sold for a profit?": "[soldPrice+profit] !rank => sell profitable",
    "What sold for a loss?": "[soldPrice]+loss|rank loss|profit => sell",
    "How many orders came in?": "[takeIn] howMany|figure =>",
    "What did I bring in?": "[takeIn] => revenue",
    "How much did I keep?": "howMuch|money|what+[keep:i] => profit",
    "Which items did I keep?": "goods+[keep:i] => kept",
    "What did I spend on stock?": "[onStock] pay => buy",
    "Expected profit on stock": "[onStock] => stock",

    // Who paid whom
    "What was I paid by eBay?": "[pay:paid+by]+platformName => payout",
    "What was I paid?": "[pay:paid:passive] => payout",
    "What was I refunded?": "[refund:refunded:passive] => unclear",
    "What did eBay pay?":
        "platformName|platform+[pay:bare] !pay:spend|spends|spent !platformName:is !fees|shipping => payout",
    // The records say what the owner did, not what a platform, a store or an item did.
    "What did Goodwill buy?":
        "name|period|held:subject+[buy|pay|list|refund:bare:singular] => unclear",
    "Which brand pays most?": "field+[pay:pay|pays:bare] => unclear",
    "What did I pay eBay?":
        "[pay]+platformName !fees|shipping|held|list => fees",
    "What was I charged for shipping?": "[charge]+shipping => cost",
    "What cut does eBay take?": "[take|charge|keep] fees => cost",
    "What did eBay take?":
        "platformName|platform+[take|charge|keep|cost] !fees|shipping !take:offer => fees",
    "The cost of selling": "[cost|pay|price+sell:selling] => fees",
    "The cheapest platform":
        "[price] rank platform !average !sell|sale|item|held|list => fees",
    "The cheapest store":
        "[price] rank source|vs source|sourceName !sell|sale|held|list => average cost",
    "What did Goodwill sell?":
        "sourceName:subject+[sell|fees|payout] => unclear",
    "How much did eBay make?":
        "platformName:afterVerb+[make] !make:toMe !vs|rank|revenue|profit => unclear",
    "What did I sell Goodwill?": `${NOT_TO_A_NAME}:i+[platformName|sourceName:bare]+edge|period => unclear`,
    "What did I pay Goodwill in fees?":
        "pay+[sourceName:bare] fees|shipping|refund => unclear",

    // Gains and losses
    "What did I lose on returns?":
        "[lose|loss]+fees|shipping|return|refund => pay",
    "How much did I lose?":
        "[lose] howMuch|rank|money|sell|flip|bounds !stock => loss",
    "What did I lose on bad flips?": "[lose|loss]+loss =>",
    "Which items did I lose?": "[lose] => lost",
    "How much stock did I lose?":
        "asking+[stock:bare]+buy|sell|list|gone => item",
    "Did I lose money in May?": `[loss] ${OF_A_TOTAL} !sale|flip => profit`,
    "Which stores lose money?":
        "[loss] group|where !rank|by|perUnit|howMany => worst losing",
    "Most profitable item": "rank|number+[profitable:bare] rank => profit",
    "Am I profitable?":
        "[profitable] !howMany|percent|rank|item|sale|flip !sell+profitable => profit",
    "Which items made money?":
        "item|sale|flip|howMany|those+[make+money|profit] !bounds => profitable",
    "Am I up this month?": "[upOrDown:i] !vs|earlier !dates:from|on => profit",
    "How many items are up?":
        "goods|howMany+[upOrDown:up] !categoryName+upOrDown => listed",
    "Did sales fall?": "figure:subject+[period:fall:bare] => trend",
    "Are sales up?": "[upOrDown] => trend",
    "Did I sell more in May?":
        "[rank:comparative]+period !vs|group|name|goal|need => trend",
    "Is this month better than last?": "[vs+latest]+edge period => trend",
    "Do I sell more on weekends?": "rank:comparative+[weekdayName] => weekday",

    // "Not" turns only goods, a name (see reading/links.js), a cost or fees. Anywhere else it is left over.
    "Missing shoes": "[not:no|miss|missing|unknown|blank]+name => unclear",
    "Not eBay but Poshmark": "not+name+[and:but]+name => unclear",
    "What's not listed on eBay?": "[not+list|listed]+platformName => stock not",
    "What's not listed?": `${GOODS}+[not+list|listed] => unlisted`,
    "Listed but not sold": "[and]+not+sell =>",
    "What hasn't sold?": `${GOODS}+[not+sell] => left`,
    "Profit without fees":
        "[not+fees] profit|make !sale|goods+not => beforeFees",
    "Items with no cost": `${GOODS}|sale+[not+cost|cogs] !not:except|excluding => noCost`,

    // What is asked for
    "What share of stock is listed?": "[list:listed] percent => listed",
    "Average days listed": "average|most|fewest+[unit:plural] => howLong",
    "What day do I sell most?":
        "[day] sell|make|buy:habit what|rank !by|perUnit|average => weekday",
    "Where do I spend the most?": `[where] ${RANKS_GROUPS} buy|pay|cost|sourceName !fees|shipping => which source`,
    "Where do I get my best flips?": `[where] ${RANKS_GROUPS} item|flip !sell|sale|make|speed|list => which source`,
    "Where do I make the most?": `[where] ${RANKS_GROUPS} => which platform`,
    "Where do I sell shoes?": "[where]+sell:habit => which platform",
    "When did I make the most?": `[when] ${RANKS_GROUPS} => which month`,
    "What sells fastest?":
        "[what]+sell|make|pay|buy|most|fewest:habit rank !group|vs => which category",
    "What's selling?": "[what]+sell:selling => which category",
    "My biggest expense": "rank+[expense] !group => expense category",
    "What's the last month I lost money?":
        "what|when+[period:is]+any:i => unclear",
    "Which is best?": "[what:which] => which",
    "What items made a profit?":
        "[what]+goods|group|sale|flip|make|sell|list|loss|number:bare => which",
    "Did I sell on every platform?": `[any:every] ${YES_OR_NO} => unclear`,
    "How long to sell it all?":
        "sell|speed+[goods:every] howLong|speed => unclear",

    // What a period dates
    "Bought in May and sold in June":
        "filter|stale+[and]+sell|list|held|reprice =>",
    "Which old listings need a price drop?": "[stale] reprice =>",
    "Bought in May": "buy+[period] => boughtIn",
    "Bought at Goodwill in May": "buy+name|item|show+[period] => boughtIn",
    "Bought shoes at Goodwill in May":
        "buy+name|item|show+name+[period] => boughtIn",
    "My May haul": "[period]+buy:bare => boughtIn",
    "What's left from last year?": "[period:from] held !trend|vs => boughtIn",
    "Listed in May": "list+[period] => listedIn",
    "Listed on eBay in May": "list+name|item|show+[period] => listedIn",

    // What an amount limits
    "Sitting for 90 days": "held|list+[duration] => dayBounds",
    "What took over 30 days to sell?":
        "[take+dayBounds] !list => sell speedLimit",
    "Sold within a week": "sell+[dayBounds:upper] => speedLimit",
    "Listed over 60 days":
        "list|listed|goods|name|held+[dayBounds] list|listed !list:verb => listedLimit",
    "Items older than 60 days":
        "edge|held|buy|goods|name|asking+[dayBounds] !buy:verb => heldLimit stock",
    "ROI over 100%": "[roi+percentBounds] => sell roiLimit",
    "Over 100% ROI": "[percentBounds+roi] => sell roiLimit",
    "Did I make over 10 sales?":
        "[bounds]+goods|sale|list|return:bare => threshold howMany",
    "Did I sell over 30?": `sell+[bounds:unitless] ${YES_OR_NO} => unclear`,
    "Did I make over $500?": `figure|sell|period+[bounds] ${OF_A_TOTAL} !soldPrice => threshold howMuch`,
    "What made over $50 profit?": "[make+bounds+profit] => sell profitLimit",
    "What made over $50?": "[profit|make|flip+bounds] => sell profitLimit",
    "Items with over $50 profit": "[bounds+profit] => sell profitLimit",
    "What cost under $5?": "[cost|pay|buy+bounds] => buy costLimit",
    "Did I buy any shoes over $50?":
        "goods|name|dates+[bounds] buy => costLimit",
    "What sold for over $50?": "[soldPrice|sell+bounds] => sell priceLimit",
    "What's listed over $50?": "[listPrice|list+bounds] => list priceLimit",
    "What's worth over $50?": "[worth+bounds] => stock priceLimit",
    "Sales over $50":
        "goods|name|period|sale|held|asking+[bounds] => priceLimit",
};
