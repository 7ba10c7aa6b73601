import { dayText } from "@tagworth/rules/dates";
import { decimalText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { useIsOnline } from "../../Api/connection";
import Notice from "../../Components/Notice";
import {
    useInventoryActions,
    useInventoryState,
    useWaitingEditCount,
} from "../../stores/inventory";

function whatWasUndone({ kind, title, fields }) {
    if (kind === "add") return `“${title}” wasn't added.`;
    if (kind === "delete") return `“${title}” wasn't deleted.`;
    if (!fields.soldDate) return `Your change to “${title}” wasn't saved.`;
    const sale = `${decimalText(fields.soldPrice)} on ${dayText(fields.soldDate)}`;
    return `The sale of “${title}” (${sale}) wasn't saved.`;
}

/** The edits that the server turned down, and why others are still waiting. */
const SyncNotices = () => {
    const { dismissRejection, sync } = useInventoryActions();
    const rejected = useInventoryState(state => state.rejected);
    const hasFailed = useInventoryState(state => state.syncError !== null);
    const waitingCount = useWaitingEditCount();
    const isOnline = useIsOnline();
    const outlook =
        waitingCount > 0
            ? `${countText(waitingCount, "change")} will sync later.`
            : "Changes are saved on this phone.";

    return (
        <>
            {rejected.map(edit => (
                <Notice
                    key={edit.id}
                    tone="loss"
                    message={`${whatWasUndone(edit)} ${edit.rejection}`}
                    action={{
                        label: "Dismiss",
                        onPress: () => dismissRejection(edit),
                    }}
                />
            ))}
            {!isOnline && (
                <Notice
                    tone="caution"
                    icon="cloud-off"
                    message={`Offline. ${outlook}`}
                />
            )}
            {isOnline && hasFailed && (
                <Notice
                    tone="caution"
                    message={`Can't sync right now. ${outlook}`}
                    action={{ label: "Retry", onPress: sync }}
                />
            )}
        </>
    );
};

export default SyncNotices;
