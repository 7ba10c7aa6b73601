import { moneyText, shortMoneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { View } from "react-native";
import Text from "../../../Components/Text";
import { tones } from "../../../Config/theme";
import { bannerStyle } from "./VerdictBanner";

function basisText(
    { match, confidence, compCount, compLow, compHigh },
    currency,
) {
    if (match === "similar") return "A rough guess, from similar sales only";
    if (confidence === "low")
        return `A rough guess, from ${countText(compCount, "sale")}`;

    const [low, high] = [compLow, compHigh].map(price =>
        shortMoneyText(price, currency),
    );
    return low === high
        ? `Most sold for ${low}`
        : `Most sold for ${low} to ${high}`;
}

/** Takes the verdict's place for something that the user owns. */
const WorthBanner = ({ judgement: { figures }, currency, isSearching }) => {
    const tone = tones[figures.confidence === "high" ? "info" : "caution"];
    const ink = { color: tone.ink };

    return (
        <View
            accessible
            aria-live="polite"
            style={[bannerStyle, { backgroundColor: tone.tint }]}
        >
            <Text variant="label" style={ink}>
                Worth about
            </Text>
            <Text variant="display" style={ink}>
                {isSearching ? "–" : moneyText(figures.compMedian, currency)}
            </Text>
            <Text variant="label" style={ink}>
                {isSearching
                    ? "Looking up sales"
                    : basisText(figures, currency)}
            </Text>
        </View>
    );
};

export default WorthBanner;
