import { dayText } from "@tagworth/rules/dates";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { phoneDate } from "../../Api/account";
import {
    useCreatePasskey,
    usePasskeys,
    useRemovePasskey,
    useSupportsPasskeys,
} from "../../Api/passkeys";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ConfirmDialog from "../../Components/ConfirmDialog";
import EmptyState from "../../Components/EmptyState";
import ErrorNotice from "../../Components/ErrorNotice";
import IconButton from "../../Components/IconButton";
import IconTile from "../../Components/IconTile";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";

const PasskeysScreen = () => {
    const isSupported = useSupportsPasskeys();
    const { data: passkeys, error, refetch } = usePasskeys();
    const create = useCreatePasskey();
    const remove = useRemovePasskey();
    const [removingId, setRemovingId] = useState(null);

    const dayOf = instant => dayText(phoneDate(instant));
    const footer = isSupported ? (
        <Button
            label="Create a passkey"
            icon="plus"
            busy={create.isPending}
            onPress={() => create.mutate()}
        />
    ) : (
        <Notice message="This phone can't create passkeys." />
    );

    return (
        <Screen title="Passkeys" footer={footer}>
            <ErrorNotice error={create.error} />
            <ErrorNotice error={remove.error} />
            {!passkeys && <NotLoaded error={error} onRetry={refetch} />}
            {passkeys?.length === 0 && (
                <EmptyState
                    icon="key"
                    title="No passkeys yet"
                    message="Sign in with your face, fingerprint or screen lock instead of an emailed code."
                />
            )}
            {passkeys?.map(({ id, createdAt, lastUsedAt }) => (
                <Card key={id} style={styles.row}>
                    <IconTile icon="key" />
                    <View style={styles.words}>
                        <Text variant="label">Created {dayOf(createdAt)}</Text>
                        <Text variant="caption" color="muted">
                            {lastUsedAt
                                ? `Last used ${dayOf(lastUsedAt)}`
                                : "Not used yet"}
                        </Text>
                    </View>
                    <IconButton
                        icon="trash-2"
                        label={`Remove the passkey created ${dayOf(createdAt)}`}
                        color="loss"
                        onPress={() => setRemovingId(id)}
                    />
                </Card>
            ))}
            <ConfirmDialog
                visible={removingId !== null}
                title="Remove this passkey?"
                message="It will stop working. You can always sign in with your email."
                confirmLabel="Remove passkey"
                isDestructive
                onConfirm={() => remove.mutate(removingId)}
                onClose={() => setRemovingId(null)}
            />
        </Screen>
    );
};

export default PasskeysScreen;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        padding: space.md,
        paddingRight: space.xs,
    },
    words: { flex: 1 },
});
