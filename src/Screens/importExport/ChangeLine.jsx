import { FIELD_LABELS } from "@tagworth/rules/importExport";
import { StyleSheet, View } from "react-native";
import Icon from "../../Components/Icon";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import { valueText } from "./rowWording";

/** One field of an update, with its old value beside the new. */
const ChangeLine = ({ field, from, to, currency }) => {
    const [oldText, newText] = [from, to].map(value =>
        valueText(field, value, currency),
    );
    return (
        <View
            accessible
            role="group"
            aria-label={`${FIELD_LABELS[field]}: from ${oldText} to ${newText}`}
            style={styles.line}
        >
            <Text variant="caption" color="muted">
                {FIELD_LABELS[field]}
            </Text>
            <View style={styles.values}>
                <Text color="muted" numberOfLines={4} style={styles.value}>
                    {oldText}
                </Text>
                <Icon name="arrow-right" size={14} color="muted" />
                <Text variant="label" numberOfLines={4} style={styles.value}>
                    {newText}
                </Text>
            </View>
        </View>
    );
};

export default ChangeLine;

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    values: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        flexShrink: 1,
        maxWidth: "100%",
        marginLeft: "auto",
    },
    value: { flexShrink: 1 },
});
