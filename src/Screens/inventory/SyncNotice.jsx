import { dayText } from "@tagworth/rules/dates";
import { decimalText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { useIsOnline } from "../../Api/connection";
import Notice from "../../Components/Notice";
import OfflineNotice from "../../Components/OfflineNotice";
import {
    useInventoryActions,
    useInventoryState,
    useWaitingEditCount,
} from "../../stores/inventory";

// Enough to know the item by, without the notice filling a small screen.
const TITLE_LENGTH = 40;

function whatWasUndone({ kind, title, fields }) {
    const item =
        title.length > TITLE_LENGTH
            ? `“${title.slice(0, TITLE_LENGTH)}…”`
            : `“${title}”`;
    if (kind === "add") return `${item} wasn't added.`;
    if (kind === "delete") return `${item} wasn't deleted.`;
    if (fields.photoId) return `The photo of ${item} wasn't saved.`;
    if (!fields.soldDate) return `Your change to ${item} wasn't saved.`;
    const sale = `${decimalText(fields.soldPrice)} on ${dayText(fields.soldDate)}`;
    return `The sale of ${item} (${sale}) wasn't saved.`;
}

/** The oldest edit that the server turned down, or else why changes are waiting. */
const SyncNotice = () => {
    const { dismissRejection, sync } = useInventoryActions();
    const rejected = useInventoryState(state => state.rejected[0]);
    const hasFailed = useInventoryState(state => state.syncError !== null);
    const waitingCount = useWaitingEditCount();
    const isOnline = useIsOnline();

    if (rejected) {
        return (
            <Notice
                tone="loss"
                message={`${whatWasUndone(rejected)} ${rejected.rejection}`}
                action={{
                    label: "Dismiss",
                    onPress: () => dismissRejection(rejected),
                }}
            />
        );
    }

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
