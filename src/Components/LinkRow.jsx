import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/** A row of a menu or of a settings group. A compact one has a single line. */
const LinkRow = ({
    icon,
    tone,
    title,
    detail,
    value,
    isCompact = false,
    ...props
}) => (
    <Touchable
        aria-label={[title, detail, value].filter(Boolean).join(", ")}
        style={[styles.row, isCompact && styles.compact]}
        {...props}
    >
        {icon && (
            <IconTile icon={icon} tone={tone} size={isCompact ? 32 : 44} />
        )}
        <View style={styles.words}>
            <Text variant="label" color={tone === "loss" ? "loss" : "ink"}>
                {title}
            </Text>
            {detail && !isCompact && (
                <Text variant="caption" color="muted">
                    {detail}
                </Text>
            )}
        </View>
        {value && <Text variant="strong">{value}</Text>}
        <Icon name="chevron-right" color="muted" />
    </Touchable>
);

export default LinkRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.sm,
    },
    compact: { paddingVertical: 0 },
    words: { flex: 1 },
});
