import { NO_PLATFORM } from "@tagworth/rules/platforms";
import { less, plus, total } from "@tagworth/rules/statements";
import Card from "../../../Components/Card";
import Statement from "../../../Components/Statement";
import Text from "../../../Components/Text";

function shippingLine({ size, amount }) {
    const line = less("Shipping", amount);
    if (amount > 0) return line;
    return { ...line, text: size === "buyer" ? "Buyer pays" : "None counted" };
}

/** The way from the list price to the profit. */
const ProfitBreakdown = ({ judgement, askingPrice, currency }) => {
    const { suggestedList, platform, fees, postage, net, estProfit } =
        judgement;
    const feesLabel =
        platform.id === NO_PLATFORM.id
            ? `Fees at ${platform.feePct}%`
            : `${platform.name} fees`;
    const lines = [
        plus("List price", suggestedList),
        less(feesLabel, fees),
        shippingLine(postage),
        total("You keep", net),
    ];

    return (
        <Card title="How it adds up">
            <Statement lines={lines} currency={currency} isProfit={net < 0} />
            {askingPrice !== null && (
                <Statement
                    lines={[
                        less("You pay", askingPrice),
                        total("Profit", estProfit),
                    ]}
                    currency={currency}
                    isProfit
                />
            )}
            <Text variant="caption" color="muted">
                ROI is your profit as a share of what you pay.
            </Text>
        </Card>
    );
};

export default ProfitBreakdown;
