import { countText } from "@tagworth/rules/text";
import Text from "./Text";

/** On a gradient card, says which sales its totals leave out, if any. */
const LeftOutSales = ({
    totals: { unknownCostCount, otherCurrencyCount },
    align,
}) => {
    const notes = [
        unknownCostCount > 0 &&
            `Profit and ROI leave out ${countText(unknownCostCount, "sale")} with no cost entered.`,
        otherCurrencyCount > 0 &&
            `Totals leave out ${countText(otherCurrencyCount, "sale")} in another currency.`,
    ].filter(Boolean);
    if (notes.length === 0) return null;

    return (
        <Text variant="caption" color="inverse" align={align}>
            {notes.join(" ")}
        </Text>
    );
};

export default LeftOutSales;
