import { countText } from "@tagworth/rules/text";
import { useIsOnline } from "../../Api/connection";
import Notice from "../../Components/Notice";
import OfflineNotice from "../../Components/OfflineNotice";
import { useSync } from "../../Config/contexts";
import { useNotices } from "../../stores/notices";
import { useSyncState, useWaitingEditCount } from "../../stores/records";
import ReviewNotice from "../notices/ReviewNotice";

/** What could not be kept, or else why changes are waiting. */
const SyncNotice = () => {
    const { sync } = useSync();
    const notices = useNotices();
    const hasFailed = useSyncState(state => state.syncError !== null);
    const waitingCount = useWaitingEditCount();
    const isOnline = useIsOnline();

    if (notices.length > 0) return <ReviewNotice />;

    const outlook = `${waitingCount > 0 ? countText(waitingCount, "change") : "Any changes"} will sync later.`;
    if (!isOnline) return <OfflineNotice message={outlook} />;
    if (!hasFailed) return null;
    return (
        <Notice
            tone="caution"
            message={`Can't sync right now. ${outlook}`}
            action={{ label: "Try again", onPress: sync }}
        />
    );
};

export default SyncNotice;
