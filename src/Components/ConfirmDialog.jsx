import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, space } from "../Config/theme";
import Button from "./Button";
import Overlay from "./Overlay";
import Text from "./Text";

/**
 * Asks a yes-or-no question. Either answer calls `onClose`. A yes then calls `onConfirm` once the
 * dialog has gone, since iOS can freeze when a screen is removed from under a modal.
 */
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
    const pendingAnswer = useRef(null);

    const confirm = () => {
        pendingAnswer.current ??= onConfirm;
        onClose();
    };

    const deliverAnswer = () => {
        const answer = pendingAnswer.current;
        pendingAnswer.current = null;
        answer?.();
    };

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
            onHidden={deliverAnswer}
        >
            <ScrollView
                style={styles.dialog}
                contentContainerStyle={styles.content}
            >
                <Text variant="title" role="heading" aria-level={2}>
                    {title}
                </Text>
                <Text color="muted" style={styles.message}>
                    {message}
                </Text>
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? "danger" : "filled"}
                    onPress={confirm}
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
