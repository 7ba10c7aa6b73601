// A plan has a step for each item of the file: `{entry, item, changes}`, without an `item` if
// it is new, or `{entry, skip}`. The preview shows the steps and saving carries them out.
import { brokenRule } from "@tagworth/rules/items";
import { saleUndone } from "@tagworth/rules/itemStatus";
import { groupBy } from "@tagworth/rules/lists";
import { withKeys } from "./entryKeys.js";
import { estimateCosts, estimateFees } from "./estimates.js";
import { mergeInto } from "./merge.js";
import { orderKeyOf, settle, withEarlierEntries } from "./orders.js";
import { pairWithItems } from "./pairing.js";
import { missingPlatforms, respellPlatforms } from "./platforms.js";

/** Works out what a report does to `books`: an account's items, platforms and earlier entries. */
export function planImport(report, books, choices) {
    respellPlatforms(report.entries, books.platforms);
    const readable = withKeys(report.entries.filter(entry => !entry.skip));
    const entries = withEarlierEntries(readable, books.earlier);
    const steps = [
        ...itemSteps(settle(entries), books, new Set(choices.newLines)),
        ...straySteps(entries),
        ...report.entries
            .filter(entry => entry.skip)
            .map(entry => ({ entry, skip: entry.skip })),
    ].sort((a, b) => a.entry.line - b.entry.line);

    const taken = steps.filter(step => !step.skip);
    const newPlatforms = missingPlatforms(
        taken.map(step => step.changes),
        books.platforms,
    );
    const estimatedFees = report.hasFees
        ? 0
        : estimateFees(taken, [...books.platforms, ...newPlatforms]);
    const withoutCost = estimateCosts(taken, choices.flatCost);
    const knownKeys = new Set(books.earlier.map(entry => entry.key));
    const hasNewAdjustments = readable.some(
        entry => entry.adjustment && !knownKeys.has(entry.key),
    );
    return {
        entries,
        hasNewAdjustments,
        steps,
        newPlatforms,
        estimatedFees,
        withoutCost,
    };
}

function itemSteps(entries, { items, earlier, currency }, newLines) {
    const settled = settle(earlier);
    const previous = new Map(settled.map(entry => [entry.key, entry]));
    const imports = groupBy(settled, entry => entry.itemId);
    const itemsById = new Map(
        items.map(item => [
            item.id,
            { imports: imports.get(item.id) ?? [], ...item },
        ]),
    );

    // Refunds go first, so that an item that came back can be sold again by the same file.
    const undoesImport = entry => entry.reversed && entry.itemId;
    const undoings = entries.filter(undoesImport).map(entry => {
        const item = itemsById.get(entry.itemId);
        const step = reversalStep(entry, item, previous.get(entry.key));
        itemsById.set(item.id, { ...item, ...step.changes });
        return step;
    });

    const others = entries.filter(entry => !undoesImport(entry));
    const pairs = pairWithItems(others, itemsById, { currency, newLines });
    return undoings.concat(
        others.map(entry =>
            stepFor(entry, pairs.get(entry), previous.get(entry.key)),
        ),
    );
}

function stepFor(entry, pair, previous) {
    if (entry.reversed) return reversalStep(entry, pair?.item, previous);
    if (!pair) return { entry, changes: entry.fields };

    const { item, isLookalike } = pair;
    if (item.deletedAt)
        return { entry, skip: "You deleted this item.", wasDeleted: true };
    const { changes, kept } = mergeInto(item, entry, previous?.fields);
    const rule = brokenRule({ ...item, ...changes });
    return rule
        ? { entry, skip: `${rule.message}.` }
        : { entry, item, isLookalike, changes, kept };
}

function reversalStep(entry, item, previous) {
    // With another price and another date, the item's sale is a later one than the refunded one.
    const { soldPrice, soldDate } = (previous ?? entry).fields;
    const stillStands =
        !previous?.reversed &&
        item?.status === "sold" &&
        (item.soldPrice === soldPrice || item.soldDate === soldDate);
    return stillStands
        ? { entry, item, changes: saleUndone(item) }
        : { entry, skip: entry.reversed };
}

/** Adjustments whose sale no file has brought yet. They are remembered for when one does. */
function straySteps(entries) {
    const ordersWithSales = new Set(
        entries.filter(entry => entry.fields).map(orderKeyOf),
    );
    return entries
        .filter(
            entry =>
                entry.adjustment && !ordersWithSales.has(orderKeyOf(entry)),
        )
        .map(({ line, order, adjustment }) => ({
            entry: { line, title: adjustment.title ?? `Order ${order}` },
            skip: `${adjustment.refund ? "Refunded" : "A charge"}, but its sale isn't imported. It will count once the sale is.`,
        }));
}
