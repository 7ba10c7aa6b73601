import { ITEM_TEXT_LIMITS } from "@tagworth/rules/items";
import { StyleSheet, View } from "react-native";
import TextField from "../../Components/form/TextField";
import IconButton from "../../Components/IconButton";
import { colors, radius, space, textStyles } from "../../Config/theme";

/** A field for titles in quick succession: the return key adds one and keeps the keyboard open. */
const TitleAdder = ({ onAdd, ...field }) => (
    <View style={styles.line}>
        <TextField
            label="Next item"
            placeholder="Type a title"
            maxLength={ITEM_TEXT_LIMITS.title}
            enterKeyHint="next"
            blurOnSubmit={false}
            style={styles.field}
            onSubmitEditing={onAdd}
            {...field}
        />
        <IconButton
            icon="plus"
            label="Add to haul"
            color="inverse"
            style={styles.add}
            onPress={onAdd}
        />
    </View>
);

export default TitleAdder;

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
    field: { flex: 1 },
    add: {
        width: 52,
        height: 52,
        marginTop: textStyles.label.lineHeight + space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.primary,
    },
});
