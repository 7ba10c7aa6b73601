import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import Button from "../../Components/Button";
import ConfirmDialog from "../../Components/ConfirmDialog";
import { useToast } from "../../Config/contexts";
import { useDismissNotices } from "../../stores/notices";

const DismissAllButton = ({ notices }) => {
    const dismiss = useDismissNotices();
    const toast = useToast();
    const [isAsking, setIsAsking] = useState(false);
    // A notice that arrives while the question is open has not been seen, so it stays.
    const [seen, setSeen] = useState(notices);

    return (
        <>
            <Button
                label="Dismiss all"
                variant="dangerLink"
                onPress={() => {
                    setSeen(notices);
                    setIsAsking(true);
                }}
            />
            <ConfirmDialog
                visible={isAsking}
                title={`Dismiss ${countText(seen.length, "change")}?`}
                message="Your records stay as they are now. What was set aside can't be put back afterwards."
                confirmLabel="Dismiss them"
                isDestructive
                onConfirm={() =>
                    dismiss(seen).catch(error => toast(error.message))
                }
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default DismissAllButton;
