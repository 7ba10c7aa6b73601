// Nobody reads thousands of plain additions. Every row that needs a look is listed.
const MOST_PLAIN_ROWS = 500;

/** What the seller is told of an import, before and after it is saved. */
export function summaryOf(report, plan) {
    const counts = { add: 0, update: 0, unchanged: 0, skip: 0 };
    const rows = [];
    for (const step of plan.steps) {
        const action = actionOf(step);
        const needsALook =
            action === "skip" || action === "update" || step.isLookalike;
        if (++counts[action] <= MOST_PLAIN_ROWS || needsALook)
            rows.push(rowOf(step, action));
    }
    return {
        layout: report.layout,
        columns: report.columns,
        doubtfulDate: report.doubtfulDate,
        question: report.question,
        counts,
        // A refund is worth saving even before its sale has been imported.
        hasNews: counts.add + counts.update > 0 || plan.hasNewAdjustments,
        estimatedFees: plan.estimatedFees,
        withoutCost: plan.withoutCost,
        newPlatforms: plan.newPlatforms.map(platform => platform.name),
        rows,
    };
}

function actionOf({ skip, item, changes }) {
    if (skip) return "skip";
    if (!item) return "add";
    return Object.keys(changes).length > 0 ? "update" : "unchanged";
}

function rowOf(
    { entry, item, changes, kept, skip, isLookalike, wasDeleted },
    action,
) {
    return {
        line: entry.line,
        action,
        title: entry.fields?.title ?? entry.title ?? "",
        reason: skip ?? entry.reversed,
        changes,
        kept,
        looksLike: isLookalike ? item.title : undefined,
        wasDeleted,
        needsSoldDate: entry.needsSoldDate || undefined,
    };
}
