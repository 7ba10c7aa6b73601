import { countText } from "@tagworth/rules/text";
import { StyleSheet } from "react-native";
import Text from "../../../Components/Text";

const ListTotals = ({ items }) => (
    <Text variant="caption" color="muted" style={styles.totals}>
        {countText(items.length, "item")}
    </Text>
);

export default ListTotals;

const styles = StyleSheet.create({
    totals: { flex: 1 },
});
