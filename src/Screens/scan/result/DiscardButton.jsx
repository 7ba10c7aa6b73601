import { useState } from "react";
import Button from "../../../Components/Button";
import ConfirmDialog from "../../../Components/ConfirmDialog";

const DiscardButton = ({ message, onDiscard, ...button }) => {
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Button
                label="Discard"
                variant="outline"
                onPress={() => setIsAsking(true)}
                {...button}
            />
            <ConfirmDialog
                visible={isAsking}
                title="Discard this scan?"
                message={message}
                confirmLabel="Discard scan"
                isDestructive
                onConfirm={onDiscard}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default DiscardButton;
