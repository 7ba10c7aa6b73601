import { canAddPhoto } from "@tagworth/rules/scans";
import Button from "../../../Components/Button";
import AddPhotoButton from "./AddPhotoButton";

/** The one thing that would firm up a result that rests on similar sales, if there is one. */
const NextStep = ({ scan, search, onEditTitle }) => {
    const wantsPhoto = Boolean(scan.nextPhoto) || scan.doubt === "photo";

    if (wantsPhoto && canAddPhoto(scan))
        return <AddPhotoButton scan={scan} disabled={search.isRunning} />;
    if (scan.choices.length > 0) return null;
    if (!wantsPhoto && scan.doubt !== "vague") return null;
    return (
        <Button
            label="Add to the title"
            icon="edit-2"
            variant="outline"
            onPress={onEditTitle}
            disabled={search.isRunning}
        />
    );
};

export default NextStep;
