import { useNavigation } from "@react-navigation/native";
import { ITEMS } from "@tagworth/rules/items";
import { moneyText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Amount from "../../../Components/Amount";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import EmptyState from "../../../Components/EmptyState";
import FigureRow from "../../../Components/FigureRow";
import Figures from "../../../Components/Figures";
import Notice from "../../../Components/Notice";
import Screen from "../../../Components/Screen";
import Text from "../../../Components/Text";
import { useFinish } from "../../../Components/useFinish";
import { amountText } from "../../../Components/wording";
import { useSync, useToast } from "../../../Config/contexts";
import { space } from "../../../Config/theme";
import { useJudgement } from "../../scan/useJudgement";
import { useItemPlatforms } from "../useItemPlatforms";

function doubtOf({ match, confidence }) {
    if (match === "similar")
        return "These sales are only similar. See them before you go by this price.";
    return confidence === "low"
        ? "Few sold lately, so take this price as a rough guide."
        : null;
}

const PriceOffer = ({ item, scan }) => {
    const navigation = useNavigation();
    const toast = useToast();
    const { change } = useSync();
    const { isFinished, finish } = useFinish();
    const { profitOrEstimate } = useItemPlatforms();
    const { figures, suggestedList: listPrice } = useJudgement(scan);
    const money = cents => amountText(cents, item.currency);
    const openScan = () =>
        navigation.navigate("ScanResult", { scanId: scan.id });

    if (!listPrice)
        return (
            <Screen title="Price check">
                <EmptyState
                    icon="search"
                    title="No price to suggest"
                    message={`No recent sales set a price for “${scan.title}”.`}
                >
                    <Button
                        label="Try another title"
                        variant="outline"
                        onPress={openScan}
                    />
                </EmptyState>
            </Screen>
        );

    const setPrice = () =>
        change(ITEMS, item.id, { listPrice }, item).then(
            () =>
                finish(
                    `List price set to ${moneyText(listPrice, item.currency)}.`,
                ),
            error => toast(error.message),
        );
    const doubt = doubtOf(figures);
    const profit = profitOrEstimate({ ...item, listPrice });
    const isNewPrice = listPrice !== item.listPrice;
    const footer = isNewPrice && (
        <Button
            label={`Set price to ${money(listPrice)}`}
            disabled={isFinished}
            onPress={setPrice}
        />
    );

    return (
        <Screen title="Price check" footer={footer}>
            <Card style={styles.offer}>
                <Text variant="label" numberOfLines={2}>
                    {scan.title}
                </Text>
                <View accessible>
                    <Text variant="caption" color="muted">
                        Suggested list price
                    </Text>
                    <Amount
                        variant="display"
                        cents={listPrice}
                        currency={item.currency}
                    />
                </View>
                <FigureRow
                    label="Your list price now"
                    value={money(item.listPrice)}
                />
                <FigureRow
                    label={`Est. profit at ${money(listPrice)}`}
                    value={money(profit)}
                    color={profit < 0 ? "loss" : "ink"}
                />
                {doubt && <Notice tone="caution" message={doubt} />}
                {!isNewPrice && (
                    <Notice tone="gain" message="That is your price already." />
                )}
            </Card>
            <Card
                title={countText(
                    figures.compCount,
                    figures.match === "similar"
                        ? "similar sale"
                        : "recent sale",
                )}
                aside={
                    <Button
                        label="See sales"
                        variant="link"
                        onPress={openScan}
                    />
                }
            >
                <Figures
                    figures={[
                        { label: "Low", value: money(figures.compLow) },
                        { label: "Median", value: money(figures.compMedian) },
                        { label: "High", value: money(figures.compHigh) },
                    ]}
                />
            </Card>
            <Text variant="caption" color="muted" align="center">
                Priced in {scan.condition} condition. All figures are estimates.
            </Text>
        </Screen>
    );
};

export default PriceOffer;

const styles = StyleSheet.create({
    offer: { gap: space.sm },
});
