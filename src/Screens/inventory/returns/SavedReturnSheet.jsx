import {
    returnCorrectionEdits,
    returnUndoneEdits,
    whyNotUndone,
} from "@tagworth/rules/returns";
import { useState } from "react";
import Button from "../../../Components/Button";
import Notice from "../../../Components/Notice";
import { useSync, useToast } from "../../../Config/contexts";
import ReturnSheet from "./ReturnSheet";

/** Corrects a return, or undoes one that was entered by mistake. */
const SavedReturnSheet = props => {
    const { item, itemReturns, saleReturn, onClose } = props;
    const sync = useSync();
    const toast = useToast();
    const [problem, setProblem] = useState(null);

    const [isAsking, setIsAsking] = useState(false);

    const save = values =>
        sync
            .saveTogether(returnCorrectionEdits(saleReturn, values))
            .then(onClose);

    function ask() {
        setProblem(whyNotUndone(saleReturn, item, itemReturns));
        setIsAsking(true);
    }

    async function undo() {
        try {
            await sync.saveTogether(returnUndoneEdits(saleReturn));
            onClose();
            toast("Return undone. The sale stands.");
        } catch (error) {
            setProblem(error.message);
        }
    }

    return (
        <ReturnSheet {...props} onSave={save}>
            {!isAsking && (
                <Button
                    label="Undo return"
                    variant="dangerLink"
                    onPress={ask}
                />
            )}
            {problem && <Notice tone="loss" message={problem} />}
            {isAsking && !problem && (
                <Notice
                    tone="caution"
                    message="Delete this return, so that the sale stands?"
                    action={{ label: "Delete", onPress: undo }}
                />
            )}
        </ReturnSheet>
    );
};

export default SavedReturnSheet;
