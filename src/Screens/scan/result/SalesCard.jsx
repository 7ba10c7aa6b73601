import { countedSales } from "@tagworth/rules/compFigures";
import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Heading from "../../../Components/Heading";
import Text from "../../../Components/Text";
import { useIsShortScreen } from "../../../Components/useIsShortScreen";
import { space } from "../../../Config/theme";
import ConditionSwitch from "./ConditionSwitch";
import SaleList from "./SaleList";
import { paceText } from "./salesText";
import SoldSearchButton from "./SoldSearchButton";
import ValueRange from "./ValueRange";

/** The evidence for the verdict. `placeholder` shows until the sales have loaded. */
const SalesCard = ({
    scan,
    figures,
    search,
    placeholder,
    onAddSales,
    onEditSale,
}) => {
    const { comps: sales = [], currency } = scan;
    // A sale stays in its list when it is marked, so that no row moves from under the thumb.
    const comps = sales.filter(sale => sale.match === "same");
    const similar = sales.filter(sale => sale.match === "similar");
    const hasComps = figures.match === "same";
    const isSample = figures.saleCount > figures.compCount;
    const restsOnMarks = hasComps && comps.length === 0 && similar.length > 0;
    const detail = restsOnMarks
        ? `${figures.compCount} marked same`
        : paceText(figures);
    // The range gives way where it would push the first sale out of sight.
    const isRangeLast = useIsShortScreen() || scan.choices.length > 0;
    const range = figures.compCount > 0 && (
        <ValueRange
            figures={figures}
            sales={countedSales(sales)}
            currency={currency}
        />
    );

    return (
        <Card style={styles.card}>
            <View style={styles.titleLine}>
                <View>
                    <Heading>
                        {figures.match === "similar" || restsOnMarks
                            ? "Similar sales"
                            : "Sold comps"}
                    </Heading>
                    {detail && (
                        <Text variant="caption" color="muted">
                            {detail}
                        </Text>
                    )}
                </View>
                <ConditionSwitch scan={scan} search={search} />
            </View>
            {!isRangeLast && range}
            {figures.variesWidely && (
                <Text variant="tag" color="caution">
                    Prices vary widely. Check which match yours.
                </Text>
            )}
            {!scan.comps && placeholder}

            <SaleList
                scan={scan}
                sales={comps}
                name="comps"
                onEdit={onEditSale}
            />
            {comps.length > 0 && similar.length > 0 && (
                <View style={styles.similar}>
                    <Heading variant="strong">Only similar</Heading>
                    {hasComps && (
                        <Text variant="caption" color="muted">
                            These count if you mark them as the same.
                        </Text>
                    )}
                </View>
            )}
            <SaleList scan={scan} sales={similar} name="similar sales" />

            {isRangeLast && range}
            {scan.comps && (
                <Text variant="caption" color="muted">
                    {hasComps
                        ? "Comps are recent sales of the same product. Leave out any that don't match yours."
                        : "Mark the sales that are the same product as yours, and only those will count."}
                    {isSample &&
                        ` The figures use the ${figures.compCount} that match best.`}
                </Text>
            )}
            <SoldSearchButton
                title={scan.title}
                currency={currency}
                variant="outline"
                style={styles.soldSearch}
            />
            <Button
                label="Add prices you saw"
                icon="plus"
                variant="link"
                onPress={onAddSales}
            />
        </Card>
    );
};

export default SalesCard;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs },
    titleLine: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
    },
    similar: { marginTop: space.sm },
    soldSearch: { marginTop: space.sm },
});
