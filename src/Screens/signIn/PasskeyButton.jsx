import { StyleSheet, View } from "react-native";
import { usePasskeySignIn, useSupportsPasskeys } from "../../Api/passkeys";
import Button from "../../Components/Button";
import ErrorNotice from "../../Components/ErrorNotice";
import Text from "../../Components/Text";
import { colors, space } from "../../Config/theme";

const PasskeyButton = () => {
    const isSupported = useSupportsPasskeys();
    const { mutate, isPending, error } = usePasskeySignIn();
    if (!isSupported) return null;

    return (
        <>
            <View style={styles.or}>
                <View style={styles.line} />
                <Text variant="caption" color="muted">
                    or
                </Text>
                <View style={styles.line} />
            </View>
            <ErrorNotice error={error} />
            <Button
                label={
                    error ? "Try the passkey again" : "Sign in with a passkey"
                }
                icon="key"
                variant="outline"
                busy={isPending}
                onPress={() => mutate()}
            />
        </>
    );
};

export default PasskeyButton;

const styles = StyleSheet.create({
    or: { flexDirection: "row", alignItems: "center", gap: space.md },
    line: { flex: 1, height: 1, backgroundColor: colors.divider },
});
