import { useNavigation } from "@react-navigation/native";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import { useSignOut } from "../../Api/auth";
import ConfirmDialog from "../../Components/ConfirmDialog";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import { useAccount } from "../../stores/account";
import { useUnsyncedCount } from "../../stores/records";

function signOutQuestion(unsynced) {
    if (unsynced === 0)
        return {
            message: "Your records stay in your account.",
            confirmLabel: "Sign out",
        };
    return {
        message: `This phone has ${countText(unsynced, "unsynced change")}, which signing out will erase. Reconnect first to keep your work.`,
        confirmLabel: "Sign out and erase",
        isDestructive: true,
    };
}

const AccountGroup = () => {
    const navigation = useNavigation();
    const { email } = useAccount();
    const signOut = useSignOut();
    const unsynced = useUnsyncedCount();
    const [isAsking, setIsAsking] = useState(false);

    return (
        <>
            <Group title="Account">
                <LinkRow
                    icon="key"
                    title="Passkeys"
                    detail="Sign in without a code"
                    onPress={() => navigation.navigate("Passkeys")}
                />
                <LinkRow
                    icon="log-out"
                    title="Sign out"
                    detail={email}
                    onPress={() => setIsAsking(true)}
                />
                <LinkRow
                    icon="trash-2"
                    tone="loss"
                    title="Delete account"
                    onPress={() => navigation.navigate("DeleteAccount")}
                />
            </Group>
            <ConfirmDialog
                visible={isAsking}
                title="Sign out?"
                {...signOutQuestion(unsynced)}
                onConfirm={signOut}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default AccountGroup;
