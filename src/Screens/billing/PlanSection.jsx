import { useNavigation } from "@react-navigation/native";
import { useRestore } from "../../Api/billing";
import { useUsage } from "../../Api/usage";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import NotLoaded from "../../Components/NotLoaded";
import { useToast } from "../../Config/contexts";
import PlanSummary from "./PlanSummary";
import { noticeFor } from "./purchaseText";
import { useManageSubscription } from "./useManageSubscription";

const PlanSection = () => {
    const navigation = useNavigation();
    const toast = useToast();
    const { data: usage, error: usageError, refetch } = useUsage();
    const restore = useRestore();
    const manage = useManageSubscription();

    const openPaywall = focus => navigation.navigate("Paywall", { focus });
    const restoreAndTell = () =>
        restore.mutate(undefined, {
            onSettled: (data, error) =>
                toast(noticeFor({ data, error }).message),
        });

    return (
        <Group title="Plan and credits">
            {usage ? (
                <PlanSummary usage={usage} />
            ) : (
                <NotLoaded error={usageError} onRetry={refetch} />
            )}
            {usage?.plan === "free" && (
                <LinkRow
                    icon="zap"
                    title="Upgrade"
                    detail="More scans, and Deep Scan"
                    onPress={() => openPaywall("plans")}
                />
            )}
            {usage?.plan === "subscriber" && (
                <LinkRow
                    icon="credit-card"
                    title="Manage subscription"
                    detail="Opens your store account"
                    onPress={manage}
                />
            )}
            <LinkRow
                icon="plus-circle"
                title="Buy credits"
                onPress={() => openPaywall("credits")}
            />
            <LinkRow
                icon="rotate-ccw"
                title="Restore purchases"
                detail={restore.isPending ? "Asking the store…" : null}
                disabled={restore.isPending}
                onPress={restoreAndTell}
            />
        </Group>
    );
};

export default PlanSection;
