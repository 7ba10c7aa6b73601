import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../Config/theme";
import Heading from "./Heading";
import IconButton from "./IconButton";
import Overlay from "./Overlay";

/**
 * A bottom sheet. iOS shows one modal at a time, so whatever opens next (another sheet, a system
 * picker) must wait for `onHidden`.
 */
const Sheet = ({ visible, title, footer, onClose, onHidden, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <Overlay
            visible={visible}
            title={title}
            style={[styles.modal, { paddingTop: insets.top + space.lg }]}
            onClose={onClose}
            onHidden={onHidden}
        >
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={styles.frame}
            >
                <View
                    style={[
                        styles.sheet,
                        { paddingBottom: Math.max(insets.bottom, space.lg) },
                    ]}
                >
                    <View style={styles.handle} />
                    <View style={styles.titleLine}>
                        <Heading variant="title" style={styles.title}>
                            {title}
                        </Heading>
                        <IconButton
                            icon="x"
                            label="Close"
                            color="muted"
                            onPress={onClose}
                        />
                    </View>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
};

export default Sheet;

const styles = StyleSheet.create({
    modal: { margin: 0 },
    frame: { flex: 1, justifyContent: "flex-end" },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    handle: {
        alignSelf: "center",
        width: 40,
        height: 4,
        marginTop: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.divider,
    },
    titleLine: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: space.lg,
        paddingRight: space.xs,
    },
    title: { flex: 1 },
    content: {
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        paddingBottom: space.md,
    },
    footer: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
