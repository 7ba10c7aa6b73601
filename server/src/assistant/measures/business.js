import { salesTotals } from "@tagworth/rules/analytics";
import { netTotals } from "@tagworth/rules/analyticsReport";
import { expenseTotals } from "@tagworth/rules/expenses";
import { EXPENSES, WHOLE_BUSINESS } from "../selecting/kinds.js";

const netOf = ({ rows, period, summary }) =>
    netTotals(summary, period, salesTotals(rows).profit);

const SUM = { unit: "money", isSum: true };
const OF_BUSINESS = { ...SUM, kind: WHOLE_BUSINESS, takesNoRows: true };
const onlyShown = (label, of) => ({ ...OF_BUSINESS, label, of });

export const BUSINESS_MEASURES = {
    netProfit: {
        ...OF_BUSINESS,
        forms: "make? profit? net|netProfit make? netProfit?, profit make netProfit",
        label: "Net profit",
        of: selection => netOf(selection).netProfit,
        says: "Your net profit is {value}{scope}. That's {profit} profit, less expenses and any lost stock.",
        needsField: "cost",
        shows: "profit overheads lostStock?",
    },
    allCosts: {
        ...OF_BUSINESS,
        forms: "cost:costs !item",
        isCost: true,
        label: "All costs",
        of(selection) {
            const { cost, fees, shipping } = salesTotals(selection.rows);
            return cost + fees + shipping + netOf(selection).expenses.total;
        },
        says: "Your costs come to {value}{scope}. That's the goods that sold, fees, shipping and expenses.",
        shows: "cogs fees shipping overheads",
    },
    overheads: onlyShown("Expenses", sales => netOf(sales).expenses.total),
    lostStock: onlyShown("Lost stock", sales => netOf(sales).removed.lost),
    expenses: {
        ...SUM,
        kind: EXPENSES,
        isCost: true,
        forms: "&expense|expenseName|note pay|cost? expense? pay|cost?",
        label: "Expenses",
        of: ({ rows, summary }) => expenseTotals(rows, summary).total,
        phrase: "{value} spent",
        says: "You spent {value} on {rows}.",
        link: { label: "Open Expenses", screen: "Expenses" },
    },
};
