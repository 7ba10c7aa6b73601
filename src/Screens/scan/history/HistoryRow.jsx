import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../../Components/Amount";
import { cardSurface } from "../../../Components/Card";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import ScanRow from "../ScanRow";

/** A scan with its value, and its profit at the asking price or else what a sale would leave. */
const HistoryRow = ({ scan, judgement }) => {
    const money = cents => moneyText(cents, scan.currency);
    const { figures, verdict, estProfit, net } = judgement ?? {};
    // For these, the row's last line already gives the worth.
    const isWorthGiven =
        scan.isOwned || (verdict === "BUY" && estProfit === null);

    return (
        <ScanRow scan={scan} style={styles.row}>
            {figures?.compCount > 0 && (
                <View style={styles.figures}>
                    {!isWorthGiven && (
                        <Text variant="tag">
                            Worth {money(figures.compMedian)}
                        </Text>
                    )}
                    {estProfit === null ? (
                        <Text variant="tag" color={net < 0 ? "loss" : "ink"}>
                            You keep {money(net)}
                        </Text>
                    ) : (
                        <Text variant="tag" color={profitColor(estProfit)}>
                            Profit {money(estProfit)}
                        </Text>
                    )}
                </View>
            )}
        </ScanRow>
    );
};

export default HistoryRow;

const styles = StyleSheet.create({
    row: {
        ...cardSurface,
        marginHorizontal: space.lg,
        marginBottom: space.sm,
        paddingVertical: space.sm,
        paddingHorizontal: space.md,
    },
    figures: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
