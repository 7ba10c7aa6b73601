import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../../Api/connection";
import { isOutOfScans } from "../../../Api/failures";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import { useScanQueue } from "../../../stores/scans";
import { paywallParams } from "../paywallParams";
import DiscardButton from "./DiscardButton";
import Progress from "./Progress";

/** A scan that is still on the phone. */
const QueuedScan = ({ scan }) => {
    const navigation = useNavigation();
    const queue = useScanQueue();
    const isOnline = useIsOnline();
    const { refusal, askingPrice, deep } = scan;

    if (scan.isOnItsWay) return <Progress scan={scan} />;

    const discard = (
        <DiscardButton
            variant="dangerLink"
            message="It hasn't been charged. Its photos will be removed from this phone."
            onDiscard={() => {
                navigation.goBack();
                queue.remove(scan);
            }}
        />
    );

    if (isOutOfScans(refusal)) {
        return (
            <EmptyState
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
                {discard}
            </EmptyState>
        );
    }

    if (refusal) {
        const retake = () => {
            navigation.replace("Camera", { askingPrice, deep });
            queue.remove(scan);
        };
        return (
            <EmptyState
                icon="alert-circle"
                tone="loss"
                title="Couldn't scan this"
                message={`${refusal.message} You haven't been charged.`}
            >
                <Button label="Retake" icon="camera" onPress={retake} />
                {discard}
            </EmptyState>
        );
    }

    return (
        <EmptyState
            icon="cloud-off"
            tone="caution"
            title="Saved for later"
            message={`${isOnline ? "Tagworth can't be reached" : "You're offline"}. This scan will upload by itself, and is charged only when it's done.`}
        >
            <Button
                label="Scan another"
                icon="camera"
                onPress={() => navigation.replace("Camera")}
            />
            {isOnline && (
                <Button
                    label="Try now"
                    variant="outline"
                    onPress={() => queue.retry(scan)}
                />
            )}
            {discard}
        </EmptyState>
    );
};

export default QueuedScan;
