import { useIsOnline } from "../Api/connection";
import Notice from "./Notice";

/** Shows only while there is no signal. `message` says what that means on this screen. */
const OfflineNotice = ({ message }) => {
    const isOnline = useIsOnline();
    if (isOnline) return null;

    return (
        <Notice
            tone="caution"
            icon="cloud-off"
            message={`Offline. ${message}`}
        />
    );
};

export default OfflineNotice;
