// Words that mean different things in different company. Each entry is a question that needs it, and a
// pattern (see tags.js) with the tags that its part in brackets then stands for. They apply in this order.
// A word that could mean two things becomes "unclear", which no shape has a use for.
const YES_OR_NO = "edge+any:afterVerb !asking";
const ONE_ITEM = "item|sale|flip|buy:singular";
const RANKS_GROUPS = `rank !group !rank+${ONE_ITEM} !rank+any+${ONE_ITEM}`;

const SMALL_WORDS = {
    "List my sales": "edge+[list:list]+any => show",
    "Pull my numbers": "edge+[make:pull] => show",
    "Only on eBay": "edge+[only]+filter => and",
    "This year only": "[only]+edge|filter =>",
    "What did I just sell?": "[only:just] =>",
    "Items that sold":
        "goods|filter|sale|flip|held|have|list|show|group+[it:that]+any =>",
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
    "My last return": "howMany|show|end+[roi:return] !roi:definite => return",
    "My net loss": "[net+loss] => net",
    "My Goodwill haul": "filter+[haul] => buy",
    "What sold with shoes?": "sell+[name:afterLike] => unclear",
    "Items like my best sale":
        "item+[rank:afterLike]+sale|flip|item => unclear",
    "What sold out?": "[sell:beforeOut] => unclear",
    "Cost of goods": "[cost+item:goods] => cogs",
};

const RANKS_AND_NUMBERS = {
    "My oldest sale":
        "[highest:oldest+howLong]+item|sale sell|sale !not => first",
    "Top 5 oldest": "[best:top]+amount+rank|end => show",
    "My slowest month": "[highest:slowest+speed] unit|weekday => fewest sell",
    "Best-selling brand": "[best]+sell:bare => most",
    "Worst-selling brand": "[worst]+sell:selling !should => fewest",
    "The most I made on an item":
        "rank+figure|lose+[average:afterOn] !group => item",
    "The most I ever paid for an item":
        "pay+[average:afterFor] most|fewest:the !group => item",
    "Did I make more than I made in May?": "make+rank+vs+[make]+period =>",
    "Did I sell more than I sold in May?": "sell+rank+vs+[sell]+period =>",
    "Did I buy more than I sold?": "[buy+most]+vs+sell => howMany buy",
    "Did I sell more than I bought?": "[sell+most]+vs+buy => howMany sell",
    "Did I spend more than I made?":
        "figure|buy|sell+[most|highest]+vs+figure|buy|sell =>",
    "May sales vs June fees":
        "[sale:bare] vs fees|shipping|profit|refund !figure+vs|and+figure => unclear",
    "If I pay 5": "buy|pay|cost+[amount] => costAmount",
    "If I buy it for 5": "buy+goods+[amount] => costAmount",
    "And still make 10": "make|profit|net+[amount:bare] => wantedProfit",
    "For $10 profit": "[amount]+profit:bare => wantedProfit",
    "Top 5": "rank|end+[amount:whole] => number",
    "My 5 best": "[amount:whole]+rank|end => number",
    "Which 5 items?": "what|show+[amount:whole]+goods|group => number",
};

const LOOSE_VERBS = {
    "How much profit did I list?":
        "profit|revenue|roi|fees+[buy|list:byMe] => unclear",
    "How much did I get from eBay?":
        "howMuch|money+[get]+platformName => payout",
    "What did I get at Goodwill?":
        "goods|what|where|when|source|howMany+[get]+period|sourceName|goods|rank|end !sale|price|roi|margin => buy",
    "What ROI did I get?": "[get] =>",
    "When did I last go to Goodwill?": "latest+[go]+sourceName => buy",
    "Did May go well?": "[go] !held+go =>",
    "How's my stock going?": "[go] how =>",
    "What do I get for shoes?": "[have]+goods:afterFor => soldPrice",
    "What do I list shoes at?":
        "[what]+sell|buy|list+categoryName:beforeAt+edge => average price",
    "How many shoes do I have?":
        "edge|goods|what|howMany|category|brand+[have]+edge|show|goods|filter|moment|most|fewest|worth|by !sale|sell|return|expense|goal|loss|noCost !not+cost => stock",
    "How much do I have in shoes?": "howMuch|money+[have]+name !sale => stock",
    "How many sales did I have?": "[have] !have+sell:afterTo =>",
    "How many items did I ship?": "howMany+goods|sale+[shipping:byMe] => sell",
    "How many listings sold?": "howMany+[list]+sell => item",
    "What sold for a profit?": "[soldPrice+profit] !rank => sell profitable",
    "What sold for the least profit?": "[soldPrice]+rank+profit|loss => sell",
    "What sold for a loss?": "[soldPrice]+loss => sell",
    "Did anyone return anything?": "[roi:return]+show|goods:bare => return",
    "How many orders came in?": "[takeIn] howMany|figure =>",
    "What did I bring in?": "[takeIn] => revenue",
    "The location of the lamp": "[source:location] title => bin",
    "Where do I keep the lamp?": "where+[keep] goods =>",
    "Which items did I keep?": "what|item+[keep]+edge => kept",
    "How much did I keep?": "howMuch|money|what+[keep:byMe] => profit",
    "What did I spend on stock?": "[onStock] pay => buy",
    "Expected profit on stock": "[onStock] => stock",
    "How much did I sell my stock for?":
        "sell|buy+[stock:definite] !if|not|rank|howLong => item",
};

const WHO_PAID_WHOM = {
    "What was I paid by eBay?": "[pay+by]+platformName => payout",
    "What was eBay paid?": "platformName:afterIs+[pay:paid] => fees",
    "How much to eBay did I pay?": "platformName+[pay:byMe] => fees",
    "What did eBay pay?":
        "platformName|platform+[pay] !fees|shipping => payout",
    "What did I pay eBay?":
        "[pay]+platformName !fees|shipping|held|list => fees",
    "What did Goodwill charge me?": "sourceName|source+[charge] => pay",
    "What was I charged for shipping?": "[charge]+shipping|fees => pay",
    "What does it cost to sell?": "[cost|pay+sell:purpose] => fees",
    "How many items to buy?":
        "[sell|list|buy:afterTo] howMuch|howMany !need|goal|named => unclear",
    "How much to ship it all?": "howMuch+[shipping:afterTo] => unclear",
    "What does it cost to list?": "cost|pay+[list:purpose] => unclear",
    "The cheapest platform":
        "[price] rank platform !average !sell|sale|item|held|list => fees",
    "The cheapest store":
        "[price] rank source|vs source|sourceName !sell|sale|held|list => average cost",
    "What did eBay take?":
        "platformName|platform|fees+[take|charge|keep|cost] => fees",
    "How much did eBay make?":
        "platformName:afterVerb+[make] !make:toMe !vs|rank|revenue|profit => unclear",
    "How much did eBay refund me?": "platformName+[refund:toMe] => unclear",
    "What did I move to eBay?": "[sell]+platformName:afterTo !vs => unclear",
    "What did I sell off eBay?": "sell+[platformName:afterOff] => unclear",
    // A source is only ever where an item was bought.
    "What did I pay Goodwill in fees?":
        "pay+[sourceName]+fees|shipping => unclear",
    "What did Goodwill pay me?": "[sourceName]+fees|payout:toMe => unclear",
    "What did I sell Goodwill?": "sell+[sourceName:bare]+edge => unclear",
    "What did I sell at the estate sale?":
        "sell|donated|return+[sourceName:afterAt] => unclear",
};

const GAINS_AND_LOSSES = {
    "What did I lose to fees?":
        "[lose|loss]+fees|shipping|return|refund => pay",
    "How much did I lose?":
        "[lose] howMuch|rank|money|sell|flip|bounds !stock => loss",
    "Which items did I lose?": "[lose] => lost",
    "How much stock did I lose?":
        "asking+[stock:bare]+buy|sell|list|gone => item",
    "Did I lose money in May?": `[loss] ${YES_OR_NO} !item|sale|flip => profit`,
    "Which stores lose money?":
        "[loss] group|where !rank|by|perUnit|howMany => worst losing",
    "Most profitable item": "rank|number+[profitable:bare] rank => profit",
    "Am I profitable?":
        "[profitable] !howMany|percent|rank|item|sale|flip => profit",
    "Which items made money?":
        "item|sale|flip|howMany|those+[make+money|profit] !bounds => profitable",
    "The worst month that made money":
        "rank+group+[make|profitable]+money|profit|edge => unclear",
    "Am I up this month?":
        "[upOrDown:byMe] !vs|earlier !dates:afterFrom !dates:afterOn => profit",
    "How many items are up?":
        "goods|howMany+[upOrDown:up] !categoryName+upOrDown => listed",
    "Are sales up?": "[upOrDown] !upOrDown+any:afterTo => trend",
    "Did I sell more in May?":
        "[rank:comparative]+period !vs|group|name|goal|need => trend",
    "Is this month better than last?": "period+rank+vs+[latest]+edge =>",
    "Do I sell more on weekends?": "rank:comparative+[weekdayName] => weekday",
};

const NEGATIONS = {
    "What's not listed on eBay?": "[not+list|listed]+platformName => stock not",
    "What's not listed?": "[not+list|listed] => unlisted",
    "Listed but not sold": "[and]+not+sell =>",
    "A price that I never sold at": "[not+sell:beforeAt]+edge => unclear",
    "What hasn't sold?": "[not+sell] => stock",
    "What percent is listed?": "[list:listed] percent => listed",
    "Items with no cost": "[not+cost|cogs] => noCost",
};

const WHAT_IS_ASKED_FOR = {
    "What day do I sell most?":
        "[day] sell|make|buy:habit what|rank !by|perUnit|average => weekday",
    "Where do I spend the most?": `[where] ${RANKS_GROUPS} buy|pay|cost|sourceName => which source`,
    "Where are my best flips from?": `[where] ${RANKS_GROUPS} item|flip !sell|sale|make|speed|list => which source`,
    "Where do I make the most?": `[where] ${RANKS_GROUPS} => which platform`,
    "Where do I sell shoes?": "[where]+sell:habit => which platform",
    "When did I make the most?": `[when] ${RANKS_GROUPS} => which month`,
    "What sells fastest?":
        "[what]+sell|make|pay|buy|most|fewest:habit rank !group|vs => which category",
    "What's selling?": "[what]+sell:selling => which category",
    "My biggest expense": "rank+[expense] !group => expense category",
    "What's the last month I lost money?":
        "what+[period:afterIs]+any:clause => unclear",
    "Which is best?": "[what:which] => which",
    "What items made a profit?":
        "[what]+goods|group|sale|flip|make|sell|list|loss|number:bare => which",
    "Show items with fees": "[show]+item|flip|list => which",
    "Did I sell on every platform?": `[any:every] ${YES_OR_NO} => unclear`,
    "How long to sell it all?":
        "sell|speed+[goods:every] howLong|speed => unclear",
};

const WHAT_A_PERIOD_DATES = {
    "Bought in May and sold in June":
        "filter|stale+[and]+sell|list|held|reprice =>",
    "Which old listings need a price drop?": "[stale] reprice =>",
    "Bought in May": "buy+[period] => boughtIn",
    "Bought at Goodwill in May": "buy+name|item|show+[period] => boughtIn",
    "Bought shoes at Goodwill in May":
        "buy+name|item|show+name+[period] => boughtIn",
    "My May haul": "[period]+buy:bare => boughtIn",
    "What's left from last year?":
        "[period:afterFrom] held !trend|vs => boughtIn",
    "Sales from May on": "[dates:openEnded]+edge => unclear",
    "Listed in May": "list+[period] => listedIn",
    "Listed on eBay in May": "list+name|item|show+[period] => listedIn",
};

const WHAT_AN_AMOUNT_LIMITS = {
    "Sitting for 90 days": "held|list+[duration] => dayBounds",
    "What took over 30 days to sell?":
        "[take+dayBounds] !list => sell speedLimit",
    "Sold within a week": "sell+[dayBounds:upper] => speedLimit",
    "Listed over 60 days":
        "list|listed|goods|name|held+[dayBounds] list|listed => listedLimit",
    "Items older than 60 days":
        "edge|held|buy|goods|name|asking+[dayBounds] => heldLimit stock",
    "ROI over 100%": "[roi+percentBounds] => sell roiLimit",
    "Over 100% ROI": "[percentBounds+roi] => sell roiLimit",
    "Did I make over 10 sales?":
        "[bounds]+goods|sale|list|return:bare => threshold howMany",
    "Did I sell over 30?": `sell+[bounds:unitless] ${YES_OR_NO} => unclear`,
    "Did I make over $500?": `figure|sell|period+[bounds] ${YES_OR_NO} !soldPrice|item => threshold howMuch`,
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

export const SENSES = {
    ...SMALL_WORDS,
    ...RANKS_AND_NUMBERS,
    ...LOOSE_VERBS,
    ...WHO_PAID_WHOM,
    ...GAINS_AND_LOSSES,
    ...NEGATIONS,
    ...WHAT_IS_ASKED_FOR,
    ...WHAT_A_PERIOD_DATES,
    ...WHAT_AN_AMOUNT_LIMITS,
};
