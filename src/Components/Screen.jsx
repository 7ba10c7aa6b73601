import { useNavigation } from "@react-navigation/native";
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../Config/theme";
import IconButton from "./IconButton";
import TopBar from "./TopBar";
import { useIsShortScreen } from "./useIsShortScreen";

/**
 * The frame of a screen: header, padded scrolling content and a fixed `footer`, all clear of the
 * keyboard and the home bar. A screen that brings its own list sets `scrolls={false}`.
 */
const Screen = ({ scrolls = true, footer, children, ...header }) => {
    const navigation = useNavigation();
    const { bottom } = useSafeAreaInsets();
    const gap = useIsShortScreen() ? space.sm : space.md;
    const back = (
        <IconButton
            icon="arrow-left"
            label="Back"
            color="inverse"
            onPress={() => navigation.goBack()}
        />
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <TopBar leading={back} {...header} />
            {scrolls ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.content,
                        { gap, paddingTop: gap + space.xs },
                        !footer && { paddingBottom: bottom + space.lg },
                    ]}
                >
                    {children}
                </ScrollView>
            ) : (
                <View
                    style={[styles.fixed, !footer && { marginBottom: bottom }]}
                >
                    {children}
                </View>
            )}
            {footer && (
                <View
                    style={[
                        styles.footer,
                        {
                            paddingTop: gap,
                            paddingBottom: Math.max(bottom, gap),
                        },
                    ]}
                >
                    {footer}
                </View>
            )}
        </KeyboardAvoidingView>
    );
};

export default Screen;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, padding: space.lg },
    fixed: { flex: 1 },
    footer: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.surface,
    },
});
