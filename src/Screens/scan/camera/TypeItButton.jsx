import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import TitleSheet from "../TitleSheet";
import { SideButton } from "./ShutterBar";

/** Starts a scan from a typed title, and keeps the title in case the scan can't be paid for. */
const TypeItButton = ({ photoCount, disabled, onTitle }) => {
    const [title, setTitle] = useState("");
    const [isTyping, setIsTyping] = useState(false);
    const [isAsking, setIsAsking] = useState(false);

    const search = typed => {
        setTitle(typed);
        onTitle(typed);
    };

    return (
        <>
            <SideButton
                icon="type"
                label="Type it"
                disabled={disabled}
                onPress={() =>
                    photoCount > 0 ? setIsAsking(true) : setIsTyping(true)
                }
            />
            <ConfirmDialog
                visible={isAsking}
                title="Type it instead?"
                message={`Searching by title discards the ${countText(photoCount, "photo")} that you took.`}
                confirmLabel="Type a title"
                cancelLabel="Back to the camera"
                onConfirm={() => setIsTyping(true)}
                onClose={() => setIsAsking(false)}
            />
            <TitleSheet
                visible={isTyping}
                startingTitle={title}
                hint="Brand and model find the best matches."
                onSearch={search}
                onClose={() => setIsTyping(false)}
            />
        </>
    );
};

export default TypeItButton;
