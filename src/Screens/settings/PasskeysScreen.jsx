import { dayText } from "@tagworth/rules/dates";
import moment from "moment";
import { useState } from "react";
import {
    useCreatePasskey,
    usePasskeys,
    useRemovePasskey,
    useSupportsPasskeys,
} from "../../Api/passkeys";
import Button from "../../Components/Button";
import ConfirmDialog from "../../Components/ConfirmDialog";
import EmptyState from "../../Components/EmptyState";
import ErrorNotice from "../../Components/ErrorNotice";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { phoneDate, useToday } from "../../stores/today";
import PasskeySheet from "./PasskeySheet";

function historyText({ createdAt, lastUsedAt }, today) {
    const when = instant =>
        `${dayText(phoneDate(instant), today)}, ${moment(instant).format("LT")}`;
    const use = lastUsedAt ? `Last used ${when(lastUsedAt)}` : "Not used yet";
    return `Created ${when(createdAt)}\n${use}`;
}

const PasskeysScreen = () => {
    const isSupported = useSupportsPasskeys();
    const { data: passkeys, error, refetch } = usePasskeys();
    const create = useCreatePasskey();
    const remove = useRemovePasskey();
    const today = useToday();
    const [sheet, setSheet] = useState({
        passkey: { name: "" },
        visible: false,
    });
    const [isRemoving, setIsRemoving] = useState(false);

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
            {passkeys?.length > 0 && (
                <Group title="Your passkeys">
                    {passkeys.map(passkey => (
                        <LinkRow
                            key={passkey.id}
                            title={passkey.name}
                            detail={historyText(passkey, today)}
                            onPress={() => setSheet({ passkey, visible: true })}
                        />
                    ))}
                </Group>
            )}
            <PasskeySheet
                {...sheet}
                onRemove={() => setIsRemoving(true)}
                onClose={() => setSheet({ ...sheet, visible: false })}
            />
            <ConfirmDialog
                visible={isRemoving}
                title={`Remove “${sheet.passkey.name}”?`}
                message="This passkey will stop working. You can always sign in with your email."
                confirmLabel="Remove passkey"
                isDestructive
                onConfirm={() => remove.mutate(sheet.passkey.id)}
                onClose={() => setIsRemoving(false)}
            />
        </Screen>
    );
};

export default PasskeysScreen;
