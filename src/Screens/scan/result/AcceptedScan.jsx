import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../../Api/connection";
import { usePlatforms } from "../../../Api/platforms";
import { useScan } from "../../../Api/scans";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import NotLoaded from "../../../Components/NotLoaded";
import Screen from "../../../Components/Screen";
import { useWithWaitingEdits } from "../../../stores/scans";
import DoneScan from "./DoneScan";
import FailedScan from "./FailedScan";
import Progress from "./Progress";

/** A scan that the server holds: pending, failed or done. */
const AcceptedScan = ({ scanId }) => {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const details = useScan(scanId);
    const platforms = usePlatforms();
    const scan = useWithWaitingEdits(details.scan);

    const detailsPlaceholder = (
        <NotLoaded error={details.error} onRetry={details.refetch} />
    );
    if (scan?.status === "done" && platforms.data)
        return <DoneScan scan={scan} compsPlaceholder={detailsPlaceholder} />;

    const content = () => {
        if (!scan) return detailsPlaceholder;
        if (scan.status === "done")
            return (
                <NotLoaded
                    error={platforms.error}
                    onRetry={platforms.refetch}
                />
            );
        if (scan.status === "failed") return <FailedScan scan={scan} />;
        if (isOnline && !details.isOverdue) return <Progress scan={scan} />;
        return (
            <EmptyState
                icon="clock"
                tone="caution"
                title={isOnline ? "This is taking a while" : "You're offline"}
                message="The scan is saved. Its result will show on Home when it's ready."
            >
                <Button
                    label="Back to Home"
                    onPress={() => navigation.popToTop()}
                />
            </EmptyState>
        );
    };

    return <Screen title="Scan result">{content()}</Screen>;
};

export default AcceptedScan;
