import { usualProfit } from "../measures/index.js";
import { total } from "./total.js";

export const overview = {
    forms: `sale? how sale|sell|flip?,
        where+period+edge, what+total+period+edge,
        &name|period !asking|title|money|sell|sale|flip|buy|list|item|limit|loss|profitable|noCost !any:afterVerb`,
    measures: [{ ...usualProfit(""), shows: "revenue salesCount roi" }],
    isMonthly: true,
    examples: ["How am I doing?"],
    answer: total.answer,
};
