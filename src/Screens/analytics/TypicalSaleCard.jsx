import { countText } from "@tagworth/rules/text";
import { profitColor } from "../../Components/Amount";
import Card from "../../Components/Card";
import Figures from "../../Components/Figures";
import Text from "../../Components/Text";
import { amountText } from "../../Components/wording";

const TypicalSaleCard = ({
    totals: { averageSoldPrice, averageProfit },
    speed: { medianDays, undatedCount },
    currency,
}) => (
    <Card title="A typical sale">
        <Figures
            figures={[
                {
                    label: "Avg. price",
                    value: amountText(averageSoldPrice, currency),
                },
                {
                    label: "Avg. profit",
                    value: amountText(averageProfit, currency),
                    color: profitColor(averageProfit),
                },
                { label: "Days to sell", value: String(medianDays ?? "–") },
            ]}
        />
        <Text variant="caption" color="muted">
            Days to sell is the median from listing to sale.
            {undatedCount > 0 &&
                ` It leaves out ${countText(undatedCount, "sale")} with no earlier listed date.`}
        </Text>
    </Card>
);

export default TypicalSaleCard;
