import { percentile } from "@tagworth/rules/compFigures";
import { known, mean, MEASURES, percent, percentOf } from "./measures.js";

function perItem(measure, word, middleOf) {
    return {
        ...measure,
        isSum: false,
        label: `${measure.label} per item (${word})`,
        says: `${measure.says} per item (${word})`,
        of(items, summary) {
            const middle = middleOf(
                known(items.map(item => measure.of([item], summary))),
            );
            return middle === null ? null : Math.floor(middle);
        },
    };
}

function overRevenue(measure) {
    return {
        ...percent(
            `${measure.label} over revenue`,
            `# of revenue in ${measure.label.toLowerCase()}`,
        ),
        needsCost: measure.needsCost,
        of(sales, summary) {
            const counted = measure.needsCost
                ? sales.filter(sale => sale.cost !== null)
                : sales;
            return percentOf(
                measure.of(counted, summary),
                MEASURES.revenue.of(counted),
            );
        },
    };
}

/** The measures of a query, in the form that it asks for: an average, a median or a part of revenue. */
export function measuresIn({ measures, form }) {
    return measures.map(key => {
        const measure = MEASURES[key];
        if (!measure.isSum || measure.unit !== "money") return measure;
        if (form === "average")
            return (
                MEASURES[measure.average] ?? perItem(measure, "average", mean)
            );
        if (form === "median")
            return perItem(measure, "median", values =>
                percentile(values, 0.5),
            );
        return form === "ofRevenue" ? overRevenue(measure) : measure;
    });
}
