import { useState } from "react";
import { useDeleteAccount } from "../../Api/account";
import { useUsage } from "../../Api/usage";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ConfirmDialog from "../../Components/ConfirmDialog";
import ErrorNotice from "../../Components/ErrorNotice";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useAccount } from "../../stores/account";
import { useManageSubscription } from "../billing/useManageSubscription";

const DeleteAccountScreen = ({ navigation }) => {
    const { email } = useAccount();
    const { data: usage } = useUsage();
    const manageSubscription = useManageSubscription();
    const { mutate, isPending, error } = useDeleteAccount();
    const [isAsking, setIsAsking] = useState(false);

    const footer = (
        <>
            <ErrorNotice error={error} />
            <Button
                label="Delete my account"
                variant="danger"
                busy={isPending}
                onPress={() => setIsAsking(true)}
            />
        </>
    );

    return (
        <Screen title="Delete account" footer={footer}>
            <Card title="This can't be undone">
                <Text color="muted">
                    Your inventory, returns, expenses, scans, photos, goals and
                    credits will be removed, and every phone signed out.
                </Text>
                <Notice
                    tone="caution"
                    message="A subscription keeps billing until you cancel it in your store account."
                />
                {usage?.plan === "subscriber" && (
                    <Button
                        label="Manage subscription"
                        icon="credit-card"
                        variant="outline"
                        onPress={manageSubscription}
                    />
                )}
            </Card>
            <Card title="Keep your records">
                <Text color="muted">
                    You may need them at tax time. Export the whole ledger to
                    keep returns and expenses too, and each year's receipts if
                    you have any.
                </Text>
                <Button
                    label="Export first"
                    icon="share"
                    variant="outline"
                    onPress={() => navigation.navigate("Export")}
                />
            </Card>
            <ConfirmDialog
                visible={isAsking}
                title="Delete your account?"
                message={`Everything in ${email} will be gone for good.`}
                confirmLabel="Delete everything"
                isDestructive
                onConfirm={mutate}
                onClose={() => setIsAsking(false)}
            />
        </Screen>
    );
};

export default DeleteAccountScreen;
