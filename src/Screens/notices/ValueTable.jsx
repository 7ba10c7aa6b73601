import { StyleSheet, View } from "react-native";
import Text from "../../Components/Text";
import { colors, radius, space } from "../../Config/theme";

const spoken = ({ label, setAside, now }) =>
    now
        ? `${label}: ${setAside} set aside, now ${now}`
        : `${label}: ${setAside}`;

/** The values that were set aside, beside what the record holds now if it still exists. */
const ValueTable = ({ rows }) =>
    rows.length > 0 && (
        <View style={styles.table}>
            {rows[0].now && (
                <View aria-hidden style={styles.row}>
                    <View style={styles.label} />
                    {["Set aside", "Now"].map(heading => (
                        <Text
                            key={heading}
                            variant="caption"
                            color="muted"
                            align="right"
                            style={styles.cell}
                        >
                            {heading}
                        </Text>
                    ))}
                </View>
            )}
            {rows.map(row => (
                <View
                    key={row.label}
                    accessible
                    role="group"
                    aria-label={spoken(row)}
                    style={styles.row}
                >
                    <Text variant="caption" color="muted" style={styles.label}>
                        {row.label}
                    </Text>
                    <Text
                        variant={row.setAside === row.now ? "body" : "strong"}
                        align="right"
                        style={row.now ? styles.cell : styles.wideCell}
                    >
                        {row.setAside}
                    </Text>
                    {row.now && (
                        <Text align="right" style={styles.cell}>
                            {row.now}
                        </Text>
                    )}
                </View>
            ))}
        </View>
    );

export default ValueTable;

const styles = StyleSheet.create({
    table: {
        gap: space.xs,
        padding: space.md,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
    row: { flexDirection: "row", alignItems: "center", gap: space.xs },
    label: { flex: 4 },
    cell: { flex: 5 },
    wideCell: { flex: 6 },
});
