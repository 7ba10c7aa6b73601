import { useIsOnline } from "../../../Api/connection";
import WaitingScan from "./WaitingScan";

function wordsFor(isOnline, isOverdue) {
    if (!isOnline) return { icon: "cloud-off", title: "You're offline" };
    if (isOverdue) return { icon: "clock", title: "This is taking a while" };
    return { title: "Identifying your item" };
}

/** A scan that the server is working on. */
const PendingScan = ({ scan, isOverdue }) => (
    <WaitingScan
        scan={scan}
        message="The scan is saved. Its result will show on Home when it's ready."
        {...wordsFor(useIsOnline(), isOverdue)}
    />
);

export default PendingScan;
