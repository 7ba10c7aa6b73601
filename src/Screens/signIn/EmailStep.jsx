import { codeRequestSchema } from "@tagworth/rules/account";
import { StyleSheet } from "react-native";
import { useRequestCode } from "../../Api/auth";
import Button from "../../Components/Button";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import Notice from "../../Components/Notice";
import { space } from "../../Config/theme";
import PasskeyButton from "./PasskeyButton";

const EmailStep = ({ email, onSent }) => {
    const requestCode = useRequestCode();
    const form = useForm({
        initialValues: { email },
        schema: codeRequestSchema,
        async onSubmit(values) {
            await requestCode.mutateAsync(values.email);
            await onSent(values.email);
        },
    });

    // Asking again would replace the code that the user already has.
    const skipSending = () => {
        if (codeRequestSchema.isValidSync(form.values))
            onSent(codeRequestSchema.cast(form.values).email);
        else form.setFieldTouched("email");
    };

    return (
        <>
            <TextField
                label="Email"
                icon="mail"
                placeholder="you@example.com"
                inputMode="email"
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={form.submitForm}
                {...fieldOf(form, "email")}
            />
            {form.status && <Notice tone="loss" message={form.status} />}
            <Button
                label={form.status ? "Try again" : "Email me a code"}
                busy={form.isSubmitting}
                onPress={form.submitForm}
            />
            <Button
                label="I already have a code"
                variant="link"
                disabled={form.isSubmitting}
                style={styles.link}
                onPress={skipSending}
            />
            <PasskeyButton />
        </>
    );
};

export default EmailStep;

const styles = StyleSheet.create({
    link: { marginVertical: -space.sm },
});
