import { isSold } from "@tagworth/rules/itemStatus";
import { omit, sumOf } from "@tagworth/rules/lists";
import { paidFor, sum, totalOf } from "../amounts.js";
import { keysOf } from "../matching/entryKeys.js";
import { settle } from "../planning/settle.js";
import { CANCELLED } from "../reading/entries.js";

/** The money in a file's own rows, whether or not they were imported before. Estimates count. */
export function moneyIn(report, { steps }) {
    const skipped = steps
        .filter(step => step.skip && !step.entry.isClosed)
        .map(step => step.entry);
    const skippedKeys = keysOf(skipped);
    const { items, leftovers } = settle(
        report.entries
            .filter(
                entry =>
                    !entry.skip &&
                    !skippedKeys.has(entry.key) &&
                    entry.reversed !== CANCELLED,
            )
            .map(entry =>
                entry.soldBefore || entry.countedBy
                    ? omit(entry, ["soldBefore", "countedBy"])
                    : entry,
            ),
    );
    const sales = items.map(entry => entry.fields).filter(isSold);
    const returns = items.flatMap(entry => entry.returns ?? []);
    const estimates = steps.flatMap(step => step.estimates ?? []);

    const money = {
        sales: sumOf(sales, paidFor),
        refunds: totalOf(returns, "refund"),
        fees:
            totalOf(sales, "fees") +
            totalOf(estimates, "fees") -
            totalOf(returns, "feesRefunded"),
        postage: totalOf(sales, "shipping") + totalOf(returns, "returnPostage"),
        expenses: sum([...leftovers.values()]),
    };
    const sizeOf = entries =>
        sumOf(entries, ({ amount, fields }) =>
            Math.abs(amount ?? fields?.soldPrice ?? fields?.cost ?? 0),
        );
    return {
        ...money,
        net:
            money.sales -
            money.refunds -
            money.fees -
            money.postage -
            money.expenses,
        cost:
            sum(items.map(({ fields }) => fields.cost)) +
            totalOf(estimates, "cost"),
        listed: sum(
            items.map(({ fields }) => (isSold(fields) ? 0 : fields.listPrice)),
        ),
        leftOut: [
            {
                label: "Skipped rows",
                amount: sizeOf(skipped.filter(entry => !entry.isTransfer)),
            },
            {
                label: "Payouts and holds",
                amount: Math.abs(
                    totalOf(
                        skipped.filter(entry => entry.isTransfer),
                        "amount",
                    ),
                ),
            },
            ...report.unusedAmounts,
        ].filter(({ amount }) => amount !== 0),
    };
}
