import Screen from "../../Components/Screen";
import { useQueuedScans } from "../../stores/scans";
import AcceptedScan from "./result/AcceptedScan";
import QueuedScan from "./result/QueuedScan";

const ScanResultScreen = ({ route }) => {
    const { scanId } = route.params;
    const queued = useQueuedScans().find(scan => scan.id === scanId);

    if (!queued) return <AcceptedScan key={scanId} scanId={scanId} />;
    return (
        <Screen title="Scan result">
            <QueuedScan scan={queued} />
        </Screen>
    );
};

export default ScanResultScreen;
