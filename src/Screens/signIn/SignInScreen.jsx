import { FREE_SCANS } from "@tagworth/rules/allowance";
import { useState } from "react";
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Card from "../../Components/Card";
import Gradient from "../../Components/Gradient";
import Icon from "../../Components/Icon";
import LegalLinks from "../../Components/LegalLinks";
import Notice from "../../Components/Notice";
import Text from "../../Components/Text";
import { useIsShortScreen } from "../../Components/useIsShortScreen";
import { useSession } from "../../Config/contexts";
import { colors, radius, space } from "../../Config/theme";
import CodeStep from "./CodeStep";
import EmailStep from "./EmailStep";

const SignInScreen = () => {
    const insets = useSafeAreaInsets();
    const isShort = useIsShortScreen();
    const expiredEmail = useSession(session => session.expiredEmail);
    const wasDeleted = useSession(session => session.wasDeleted);
    const codeSentTo = useSession(session => session.codeSentTo);
    const awaitCode = useSession(session => session.awaitCode);
    const stopAwaitingCode = useSession(session => session.stopAwaitingCode);
    const [email, setEmail] = useState(expiredEmail ?? "");

    const changeEmail = () => {
        setEmail(codeSentTo);
        stopAwaitingCode();
    };

    return (
        <Gradient style={styles.fill}>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.fill, { paddingTop: insets.top }]}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.content,
                        { paddingBottom: insets.bottom },
                    ]}
                >
                    {!isShort && (
                        <View style={styles.logo}>
                            <Icon name="tag" size={38} color="primary" />
                        </View>
                    )}
                    <Text
                        variant="display"
                        color="inverse"
                        align="center"
                        role="heading"
                    >
                        Tagworth
                    </Text>
                    <Text color="inverse" align="center">
                        Know what it sells for before you pay.
                    </Text>

                    <Card style={styles.card}>
                        {expiredEmail && !codeSentTo && (
                            <Notice message="Your session has ended. Sign in again, and any waiting changes will sync." />
                        )}
                        {wasDeleted && !codeSentTo && (
                            <Notice message="Your account was deleted, so its records have been erased from this phone." />
                        )}
                        {codeSentTo ? (
                            <CodeStep
                                email={codeSentTo}
                                onResent={awaitCode}
                                onBack={changeEmail}
                            />
                        ) : (
                            <EmailStep email={email} onSent={awaitCode} />
                        )}
                    </Card>

                    <Text variant="caption" color="inverse" align="center">
                        {FREE_SCANS} free scans a month
                    </Text>
                    <LegalLinks color="inverse" />
                </ScrollView>
            </KeyboardAvoidingView>
        </Gradient>
    );
};

export default SignInScreen;

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, justifyContent: "center", padding: space.lg },
    logo: {
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
        width: 80,
        height: 80,
        marginBottom: space.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    card: {
        marginTop: space.xl,
        marginBottom: space.lg,
        paddingVertical: space.xl,
        borderRadius: radius.sheet,
    },
});
