import { addDays, dayText } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { scanTotals } from "@tagworth/rules/scanHistory";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Heading from "../../../Components/Heading";
import Text from "../../../Components/Text";
import { factsText } from "../../../Components/wording";
import { space } from "../../../Config/theme";
import { useAccount } from "../../../stores/account";
import { useToday } from "../../../stores/today";

function dayName(day, today) {
    if (day === today) return "Today";
    return day === addDays(today, -1) ? "Yesterday" : dayText(day, today);
}

const DayHeading = ({ day, rows, isWhole }) => {
    const today = useToday();
    const { currency } = useAccount();
    const { scanCount, value, buyCount, profit, otherCurrencyCount } =
        scanTotals(rows, currency);
    const amounts = factsText([
        value !== null && `Worth ${moneyText(value, currency)}`,
        profit !== null &&
            `${moneyText(profit, currency)} profit on ${countText(buyCount, "BUY")}`,
        otherCurrencyCount > 0 &&
            `Leaves out ${otherCurrencyCount} in another currency`,
    ]);

    return (
        <View style={styles.heading}>
            <View style={styles.line}>
                <Heading>{dayName(day, today)}</Heading>
                <Text variant="caption" color="muted">
                    {countText(scanCount, "scan")}
                    {!isWhole && " so far"}
                </Text>
            </View>
            {amounts !== "" && (
                <Text variant="caption" color="muted">
                    {amounts}
                </Text>
            )}
        </View>
    );
};

export default DayHeading;

const styles = StyleSheet.create({
    heading: {
        marginHorizontal: space.lg + space.xs,
        marginVertical: space.sm,
    },
    line: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
});
