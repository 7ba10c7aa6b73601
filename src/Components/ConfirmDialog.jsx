import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, space } from "../Config/theme";
import Button from "./Button";
import Heading from "./Heading";
import Overlay from "./Overlay";
import Text from "./Text";
import { useCloseThen } from "./useCloseThen";

/** Asks a yes-or-no question. Either answer calls `onClose`, and a yes then `onConfirm`. */
const ConfirmDialog = ({
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive = false,
    onConfirm,
    onClose,
}) => {
    const { closeThen, onHidden } = useCloseThen(onClose);

    return (
        <Overlay
            visible={visible}
            title={title}
            animationIn="fadeIn"
            animationOut="fadeOut"
            animationInTiming={150}
            animationOutTiming={150}
            style={styles.modal}
            onClose={onClose}
            onHidden={onHidden}
        >
            <ScrollView
                style={styles.dialog}
                contentContainerStyle={styles.content}
            >
                <Heading variant="title">{title}</Heading>
                <Text color="muted" style={styles.message}>
                    {message}
                </Text>
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? "danger" : "filled"}
                    onPress={() => closeThen(onConfirm)}
                />
                <Button label={cancelLabel} variant="link" onPress={onClose} />
            </ScrollView>
        </Overlay>
    );
};

export default ConfirmDialog;

const styles = StyleSheet.create({
    modal: { margin: space.xl },
    dialog: {
        flexGrow: 0,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
    message: { marginBottom: space.sm },
});
