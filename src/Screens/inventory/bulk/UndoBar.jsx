import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Icon from "../../../Components/Icon";
import IconButton from "../../../Components/IconButton";
import Text from "../../../Components/Text";
import { useAnnouncement } from "../../../Components/useAnnouncement";
import { space } from "../../../Config/theme";

const UndoBar = ({ message, isUndoing, onUndo, onDismiss }) => {
    useAnnouncement(message);
    return (
        <View style={styles.bar}>
            <Icon name="check-circle" size={18} color="gain" />
            <Text variant="label" style={styles.message}>
                {message}
            </Text>
            <Button
                label="Undo"
                variant="link"
                busy={isUndoing}
                onPress={onUndo}
            />
            <IconButton
                icon="x"
                label="Dismiss"
                color="muted"
                size={18}
                disabled={isUndoing}
                onPress={onDismiss}
            />
        </View>
    );
};

export default UndoBar;

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        marginRight: -space.md,
    },
    message: { flex: 1 },
});
