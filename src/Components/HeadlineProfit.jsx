import { isProfitUnknown } from "@tagworth/rules/analytics";
import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Tag from "./Tag";
import Text from "./Text";

/** The profit on a gradient card. Red is unreadable there, so a loss gets a red tag beside it. */
const HeadlineProfit = ({ label = "Profit", totals, currency, style }) => {
    const amount = isProfitUnknown(totals)
        ? "Unknown"
        : moneyText(totals.profit, currency);
    return (
        <View
            accessible
            role="group"
            aria-label={`${label}: ${amount}`}
            style={[styles.line, style]}
        >
            <Text
                variant="display"
                color="inverse"
                numberOfLines={1}
                adjustsFontSizeToFit
            >
                {amount}
            </Text>
            {totals.profit < 0 && (
                <Tag label="Loss" icon="trending-down" tone="loss" />
            )}
        </View>
    );
};

export default HeadlineProfit;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
});
