import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { isOutOfScans } from "../../../Api/failures";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import Loading from "../../../Components/Loading";
import NotLoaded from "../../../Components/NotLoaded";
import Screen from "../../../Components/Screen";
import {
    useDiscardScan,
    useQueuedScans,
    useScan,
    useScanQueue,
} from "../../../stores/scans";
import { paywallParams } from "../../scan/paywallParams";
import PriceOffer from "./PriceOffer";

const UNREACHABLE = { message: "Tagworth can't be reached." };

const UnsentCheck = ({ scan }) => {
    const { retry } = useScanQueue();
    const navigation = useNavigation();

    if (scan.isOnItsWay) return <Loading />;
    if (!isOutOfScans(scan.refusal))
        return (
            <NotLoaded
                error={scan.refusal ?? UNREACHABLE}
                onRetry={() => retry(scan)}
            />
        );
    return (
        <EmptyState
            icon="zap"
            title="A price check uses a scan"
            message={scan.refusal.message}
        >
            <Button
                label="Get more scans"
                onPress={() =>
                    navigation.navigate(
                        "Paywall",
                        paywallParams(scan.refusal.code),
                    )
                }
            />
        </EmptyState>
    );
};

const SentCheck = ({ scan, error, refetch }) => {
    if (scan?.status !== "failed")
        return <NotLoaded error={error} onRetry={refetch} />;
    return (
        <EmptyState
            icon="alert-circle"
            tone="loss"
            title="Couldn't check the price"
            message="You haven't been charged. Go back and try again."
        />
    );
};

const PriceCheck = ({ item, scanId }) => {
    const unsent = useQueuedScans().find(({ id }) => id === scanId);
    const sent = useScan(scanId, { enabled: !unsent });
    const discard = useDiscardScan(scanId);

    // A check that the user has given up on must not use a scan later.
    const onLeave = useEffectEvent(() => unsent && discard());
    useEffect(
        () => () => {
            onLeave();
        },
        [],
    );

    if (sent.scan?.status === "done")
        return <PriceOffer item={item} scan={sent.scan} />;
    return (
        <Screen title="Price check">
            {unsent ? <UnsentCheck scan={unsent} /> : <SentCheck {...sent} />}
        </Screen>
    );
};

export default PriceCheck;
