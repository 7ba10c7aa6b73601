import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { colors, radius, space } from "../Config/theme";
import Button from "./Button";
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
        <Modal
            isVisible={visible}
            aria-label={title}
            animationIn="fadeIn"
            animationOut="fadeOut"
            animationInTiming={150}
            animationOutTiming={150}
            backdropOpacity={0.5}
            backdropTransitionOutTiming={1}
            onBackdropPress={onClose}
            onBackButtonPress={onClose}
            onModalHide={deliverAnswer}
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
        </Modal>
    );
};

export default ConfirmDialog;

const styles = StyleSheet.create({
    dialog: {
        flexGrow: 0,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
    message: { marginBottom: space.sm },
});
