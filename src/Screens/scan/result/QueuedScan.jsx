import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../../Api/connection";
import { isOutOfScans } from "../../../Api/failures";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import { useDiscardScan, useScanQueue } from "../../../stores/scans";
import { paywallParams } from "../paywallParams";
import { useScanAnother } from "../useScanAnother";
import WaitingScan from "./WaitingScan";

function sendingText({ photoIds, title }) {
    if (photoIds.length > 0)
        return `Uploading your ${photoIds.length > 1 ? "photos" : "photo"}`;
    return title ? `Looking up sales of ${title}` : "Looking up the barcode";
}

/** A scan that is still on the phone. */
const QueuedScan = ({ scan }) => {
    const navigation = useNavigation();
    const queue = useScanQueue();
    const isOnline = useIsOnline();
    const { refusal } = scan;

    if (scan.isOnItsWay) {
        return (
            <WaitingScan
                scan={scan}
                title={sendingText(scan)}
                message="You can go on to the next item. The result will show on Home."
            />
        );
    }
    if (isOutOfScans(refusal)) {
        return (
            <WaitingScan
                scan={scan}
                icon="zap"
                title="This scan is waiting"
                message={`${refusal.message} It stays on Home until then.`}
            >
                <Button
                    label="Get more scans"
                    onPress={() =>
                        navigation.navigate(
                            "Paywall",
                            paywallParams(refusal.code),
                        )
                    }
                />
            </WaitingScan>
        );
    }
    if (refusal)
        return <RefusedScan scan={scan} onRetry={() => queue.retry(scan)} />;

    return (
        <WaitingScan
            scan={scan}
            icon="cloud-off"
            title="Saved for later"
            message={`${isOnline ? "Tagworth can't be reached" : "You're offline"}. This scan will upload by itself, and is charged only when it's done.`}
        >
            {isOnline && (
                <Button
                    label="Try now"
                    variant="link"
                    onPress={() => queue.retry(scan)}
                />
            )}
        </WaitingScan>
    );
};

export default QueuedScan;

const RefusedScan = ({ scan, onRetry }) => {
    const scanAnother = useScanAnother();
    const discard = useDiscardScan(scan.id);
    const retake = () => {
        scanAnother({ askingPrice: scan.askingPrice, deep: scan.deep });
        discard();
    };

    return (
        <EmptyState
            icon="alert-circle"
            tone="loss"
            title="Couldn't scan this"
            message={`${scan.refusal.message} You haven't been charged.`}
        >
            <Button label="Retake" icon="camera" onPress={retake} />
            <Button label="Try again" variant="outline" onPress={onRetry} />
        </EmptyState>
    );
};
