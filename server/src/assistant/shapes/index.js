// A shape is one kind of question. It has:
// - `forms`: the orders in which it can be asked (see matching/fit.js), separated by commas;
// - perhaps `allows`: the parts that may stand anywhere, since their place cannot change the answer;
// - perhaps `measures`: the figures that it can be about. One must fit too, and brings the filters with it;
// - `answer(selection)`, or without measures `answer({parts, summary})`: `{text, figures}`, with perhaps a
//   `link` to a screen and the `focus` that "it" will mean in a follow-up;
// - `isMonthly` if a question with no filter is about this month rather than all time;
// - `takesNoRows` if it answers an empty selection itself. Otherwise the reply is that there are none;
// - perhaps `examples`: questions that it answers in any account, which are offered when a like one is refused.
// A question goes to the first shape that leaves none of its parts over, and is otherwise refused.
import { comparePeriods } from "./comparePeriods.js";
import { expenses } from "./expenses.js";
import { goal } from "./goal.js";
import { itemList } from "./itemList.js";
import { itemStory, whereabouts } from "./namedItem.js";
import { overTime } from "./overTime.js";
import { overview } from "./overview.js";
import { pastStock } from "./pastStock.js";
import { pricing } from "./pricing.js";
import { ranking } from "./ranking.js";
import { share } from "./share.js";
import { targets } from "./targets.js";
import { taxes } from "./taxes.js";
import { topItems } from "./topItems.js";
import { total } from "./total.js";
import { worthIt } from "./worthIt.js";

export const SHAPES = [
    overview,
    itemList,
    expenses,
    share,
    total,
    topItems,
    ranking,
    overTime,
    comparePeriods,
    worthIt,
    goal,
    targets,
    taxes,
    pastStock,
    pricing,
    whereabouts,
    itemStory,
];
