import { CODE_MINUTES } from "@tagworth/rules/account";
import { useEffect, useRef, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useRequestCode, useVerifyCode } from "../../Api/auth";
import Button from "../../Components/Button";
import ErrorNotice from "../../Components/ErrorNotice";
import Heading from "../../Components/Heading";
import Notice from "../../Components/Notice";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import CodeInput from "./CodeInput";

const CodeStep = ({ email, onResent, onBack }) => {
    const input = useRef(null);
    const [code, setCode] = useState("");
    const verify = useVerifyCode();
    const resend = useRequestCode();
    const error = verify.error ?? resend.error;
    // Sending a wrong code again would only bring the lock closer.
    const isWrong = verify.error?.code === "wrong_code";

    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            "hardwareBackPress",
            () => {
                onBack();
                return true;
            },
        );
        return () => subscription.remove();
    }, [onBack]);

    const submit = digits => {
        resend.reset();
        verify.mutate({ email, code: digits });
    };

    const startOver = () => {
        verify.reset();
        input.current.setValue("");
        input.current.focus();
    };

    const sendAnother = () => {
        startOver();
        resend.mutate(email, { onSuccess: () => onResent(email) });
    };

    return (
        <>
            <View>
                <Heading>Check your email</Heading>
                <Text color="muted">
                    Enter the code we sent to {email}. It works for{" "}
                    {CODE_MINUTES} minutes.
                </Text>
            </View>
            <CodeInput
                ref={input}
                code={code}
                onChange={setCode}
                onFilled={submit}
            />
            <ErrorNotice error={error} />
            {resend.isSuccess && (
                <Notice tone="gain" message="We sent a new code." />
            )}
            <Button
                label={verify.error ? "Try again" : "Sign in"}
                busy={verify.isPending}
                onPress={isWrong ? startOver : () => submit(code)}
            />
            <View style={styles.links}>
                <Button
                    label="Resend code"
                    variant="link"
                    busy={resend.isPending}
                    onPress={sendAnother}
                />
                <Button label="Change email" variant="link" onPress={onBack} />
            </View>
        </>
    );
};

export default CodeStep;

const styles = StyleSheet.create({
    links: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.md,
    },
});
