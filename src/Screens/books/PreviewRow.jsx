import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import { cardSurface } from "../../Components/Card";
import DateField from "../../Components/form/DateField";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import { detailText, keptText, outcomeText } from "./rowWording";

/** `isAddedAsNew` says that the user overruled what the row was taken for. */
const PreviewRow = ({
    row,
    currency,
    isAddedAsNew,
    onToggleNew,
    onSoldDate,
}) => {
    const { line, action, title, reason, changes, kept, looksLike } = row;
    const [outcome, detail] = reason
        ? []
        : [outcomeText(changes, currency), detailText(row, currency)];

    const overruleLabel = row.wasDeleted ? "Add it again" : "Not the same item";

    return (
        <View style={styles.row}>
            <View style={styles.titleLine}>
                <Text variant="strong" numberOfLines={2} style={styles.title}>
                    {title || "No title"}
                </Text>
                <Text variant="caption" color="muted">
                    Line {line}
                </Text>
            </View>
            {reason && (
                <Text color="caution">
                    {action === "skip"
                        ? reason
                        : `${reason}, so it goes back in stock.`}
                </Text>
            )}
            {Boolean(outcome) && <Text>{outcome}</Text>}
            {Boolean(detail) && (
                <Text variant="caption" color="muted">
                    {detail}
                </Text>
            )}
            {looksLike && (
                <Text variant="caption" color="primaryDark">
                    Looks like your item “{looksLike}”.
                </Text>
            )}
            {kept?.length > 0 && (
                <Text variant="caption" color="muted">
                    {keptText(kept)}
                </Text>
            )}
            {(looksLike || row.wasDeleted || isAddedAsNew) && (
                <Button
                    label={isAddedAsNew ? "Don't add as new" : overruleLabel}
                    variant="outline"
                    style={styles.control}
                    onPress={onToggleNew}
                />
            )}
            {row.needsSoldDate && (
                <DateField
                    key={line}
                    label="Sold date"
                    style={styles.control}
                    onChange={onSoldDate}
                />
            )}
        </View>
    );
};

export default PreviewRow;

const styles = StyleSheet.create({
    row: {
        ...cardSurface,
        padding: space.lg,
        gap: space.xs,
        marginTop: space.md,
    },
    titleLine: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
    title: { flex: 1 },
    control: { marginTop: space.sm },
});
