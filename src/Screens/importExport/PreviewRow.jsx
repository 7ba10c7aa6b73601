import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import { cardSurface } from "../../Components/Card";
import DateField from "../../Components/form/DateField";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import ChangeLine from "./ChangeLine";
import {
    detailText,
    expenseText,
    keptText,
    mismatchText,
    outcomeText,
    returnText,
} from "./rowWording";

/** `actions` are the buttons with which the user can change what the row is taken for. */
const PreviewRow = ({ row, currency, actions, onSoldDate }) => {
    const {
        line,
        title,
        reason,
        changes,
        before,
        returns,
        expense,
        mismatch,
        kept,
        looksLike,
    } = row;
    const detail = row.action === "add" && detailText(changes, currency);

    return (
        <View style={styles.row}>
            <View style={styles.titleLine}>
                <Text variant="strong" numberOfLines={2} style={styles.title}>
                    {title || "No title"}
                </Text>
                <Text variant="caption" color="muted">
                    {line ? `Line ${line}` : "Earlier import"}
                </Text>
            </View>
            {reason && (
                <Text color="caution">
                    {row.action === "update"
                        ? `${reason}, so it goes back in stock.`
                        : reason}
                </Text>
            )}
            {row.action === "add" && (
                <Text>{outcomeText(changes, currency)}</Text>
            )}
            {Boolean(detail) && (
                <Text variant="caption" color="muted">
                    {detail}
                </Text>
            )}
            {before &&
                Object.keys(changes).map(field => (
                    <ChangeLine
                        key={field}
                        field={field}
                        from={before[field]}
                        to={changes[field]}
                        currency={currency}
                    />
                ))}
            {returns?.map((each, index) => (
                <Text key={index} color="caution">
                    {returnText(each, currency)}
                </Text>
            ))}
            {expense && <Text>{expenseText(expense, currency)}</Text>}
            {mismatch && (
                <Text variant="caption" color="caution">
                    {mismatchText(mismatch, currency)}
                </Text>
            )}
            {looksLike && (
                <Text variant="caption" color="primaryDark">
                    Goes to your item “{looksLike}”.
                </Text>
            )}
            {kept?.length > 0 && (
                <Text variant="caption" color="muted">
                    {keptText(kept)}
                </Text>
            )}
            {actions.map(action => (
                <Button
                    key={action.label}
                    variant="outline"
                    style={styles.control}
                    {...action}
                />
            ))}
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
