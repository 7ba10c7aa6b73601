import { useNavigation } from "@react-navigation/native";
import { moneyText, percentText } from "@tagworth/rules/money";
import { NO_PLATFORM } from "@tagworth/rules/platforms";
import { usePlatforms } from "../../../Api/platforms";
import { profitColor } from "../../../Components/Amount";
import Card from "../../../Components/Card";
import Figures from "../../../Components/Figures";
import ChoiceField from "../../../Components/form/ChoiceField";
import FieldPair from "../../../Components/form/FieldPair";
import MoneyField from "../../../Components/form/MoneyField";
import { platformOptions } from "../../../Components/form/platformOptions";
import Notice from "../../../Components/Notice";
import Text from "../../../Components/Text";
import { amountText } from "../../../Components/wording";
import VerdictBanner from "./VerdictBanner";

function figuresOf({ suggestedList, estProfit, roiPct }, currency) {
    const color = profitColor(estProfit);
    return [
        { label: "List at", value: moneyText(suggestedList, currency) },
        { label: "Est. profit", value: amountText(estProfit, currency), color },
        { label: "ROI", value: percentText(roiPct), color },
    ];
}

/** `price` is the asking price field's `{ value, error, onChange }`. */
const VerdictCard = ({ judgement, currency, price, onPlatform }) => {
    const navigation = useNavigation();
    const { platform, net } = judgement;
    const { data: platforms } = usePlatforms();
    const options = platformOptions(platforms, platform.id, currency);

    return (
        <Card>
            <VerdictBanner
                judgement={judgement}
                currency={currency}
                isPriceUnclear={Boolean(price.error)}
            />
            <Figures figures={figuresOf(judgement, currency)} />
            <FieldPair>
                <MoneyField
                    label="Asking price"
                    currency={currency}
                    {...price}
                />
                {options.length > 0 && (
                    <ChoiceField
                        label="Sell on"
                        options={options}
                        value={platform.id}
                        onChange={onPlatform}
                    />
                )}
            </FieldPair>
            <Text variant="caption" color="muted">
                You keep {moneyText(net, currency)} after fees and shipping. ROI
                is your profit as a share of what you pay.
            </Text>
            {platform === NO_PLATFORM && (
                <Notice
                    message={`Assumes ${NO_PLATFORM.feePct}% fees and no shipping.`}
                    action={{
                        label: "Add platform",
                        onPress: () => navigation.navigate("Platforms"),
                    }}
                />
            )}
        </Card>
    );
};

export default VerdictCard;
