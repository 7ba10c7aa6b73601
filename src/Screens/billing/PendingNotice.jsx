import { useState } from "react";
import ConfirmDialog from "../../Components/ConfirmDialog";
import Notice from "../../Components/Notice";
import { useAnnouncement } from "../../Components/useAnnouncement";
import { pendingText } from "./purchaseText";

/** A store says nothing when a pending purchase is declined, so the user can say it. */
const PendingNotice = ({ productId, onDeclined }) => {
    const [isAsking, setIsAsking] = useState(false);
    const message = pendingText(productId);
    useAnnouncement(message);

    return (
        <>
            <Notice
                tone="caution"
                icon="clock"
                message={message}
                action={{
                    label: "Declined?",
                    onPress: () => setIsAsking(true),
                }}
            />
            <ConfirmDialog
                visible={isAsking}
                title="Was it declined?"
                message="It is added as soon as the store confirms it. If you buy again and both go through, you pay for both."
                confirmLabel="It was declined"
                cancelLabel="Keep waiting"
                onConfirm={() => onDeclined(productId)}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default PendingNotice;
