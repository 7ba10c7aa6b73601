import { useState } from "react";
import { StyleSheet } from "react-native";
import {
    useCreatePasskey,
    usePasskeys,
    useSupportsPasskeys,
} from "../../Api/passkeys";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ErrorNotice from "../../Components/ErrorNotice";
import IconButton from "../../Components/IconButton";
import Text from "../../Components/Text";
import { useSession, useToast } from "../../Config/contexts";
import { space } from "../../Config/theme";

/** Shown on Home after a sign-in by email, to an account with no passkey. */
const PasskeyOffer = () => {
    const toast = useToast();
    const signedInBy = useSession(session => session.signedInBy);
    const isSupported = useSupportsPasskeys();
    const { data: passkeys } = usePasskeys();
    const { mutate, isPending, error } = useCreatePasskey();
    const [isDismissed, setIsDismissed] = useState(false);

    if (
        signedInBy !== "code" ||
        !isSupported ||
        passkeys?.length !== 0 ||
        isDismissed
    )
        return null;

    const create = () =>
        mutate(null, {
            onSuccess: passkey => passkey && toast("Passkey created."),
        });
    return (
        <Card
            title="Skip the code next time"
            aside={
                <IconButton
                    icon="x"
                    label="Dismiss"
                    color="muted"
                    style={styles.dismiss}
                    onPress={() => setIsDismissed(true)}
                />
            }
        >
            <Text color="muted">
                A passkey signs you in with your face, fingerprint or screen
                lock.
            </Text>
            <ErrorNotice error={error} />
            <Button
                label="Create a passkey"
                icon="key"
                variant="outline"
                busy={isPending}
                onPress={create}
            />
        </Card>
    );
};

export default PasskeyOffer;

const styles = StyleSheet.create({
    dismiss: { marginRight: -space.md },
});
