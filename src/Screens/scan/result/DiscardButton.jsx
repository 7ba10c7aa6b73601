import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import IconButton from "../../../Components/IconButton";
import { useDiscardScan } from "../../../stores/scans";

function consequenceText({ status, chargedFrom, mayHaveArrived, refusal }) {
    if (status === "queued") {
        const charge =
            mayHaveArrived && !refusal
                ? "If it has reached Tagworth, it has used a scan."
                : "It hasn't been charged.";
        return `${charge} It will be removed from this phone.`;
    }
    if (status === "pending")
        return "It still counts as a scan if it finds sales.";
    if (status === "failed") return "It hasn't been charged.";

    const charge = chargedFrom ? " but still counts as a scan" : "";
    return `It leaves your history${charge}. An item made from it stays in your inventory.`;
}

/** Asks, then discards the scan and leaves its result. */
const DiscardButton = ({ scan }) => {
    const navigation = useNavigation();
    const discard = useDiscardScan(scan.id);
    const [isAsking, setIsAsking] = useState(false);

    return (
        <>
            <IconButton
                icon="trash-2"
                label="Discard"
                color="inverse"
                onPress={() => setIsAsking(true)}
            />
            <ConfirmDialog
                visible={isAsking}
                title="Discard this scan?"
                message={consequenceText(scan)}
                confirmLabel="Discard scan"
                isDestructive
                onConfirm={() => {
                    navigation.goBack();
                    discard();
                }}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default DiscardButton;
