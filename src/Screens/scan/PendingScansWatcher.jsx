import { useRecentScans, useScan } from "../../stores/scans";

// Each poll holds a connection, and a phone opens only a few to one host. Workers take the oldest first.
const POLLED_AT_ONCE = 2;

/** Polls the oldest pending scans, so that their results arrive whichever screen is open. It draws nothing. */
const PendingScansWatcher = () =>
    useRecentScans()
        .scans.filter(scan => scan.status === "pending")
        .slice(-POLLED_AT_ONCE)
        .map(({ id }) => <Poll key={id} scanId={id} />);

export default PendingScansWatcher;

const Poll = ({ scanId }) => {
    useScan(scanId);
    return null;
};
