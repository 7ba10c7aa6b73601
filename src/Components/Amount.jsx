import Text from "./Text";
import { amountText } from "./wording";

/** The colour of a profit or an ROI. A loss also carries a minus sign, so colour is never alone. */
export function profitColor(value) {
    if (value < 0) return "loss";
    return value > 0 ? "gain" : "ink";
}

/** An amount of money, or a dash for null. `isProfit` colours it by its sign. */
const Amount = ({ cents, currency, isProfit = false, ...props }) => (
    <Text
        variant="heading"
        color={isProfit ? profitColor(cents) : "ink"}
        {...props}
    >
        {amountText(cents, currency)}
    </Text>
);

export default Amount;
