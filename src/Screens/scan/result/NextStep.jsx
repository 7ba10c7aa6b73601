import { canAddPhoto } from "@tagworth/rules/scans";
import { StyleSheet } from "react-native";
import Button from "../../../Components/Button";
import { TOUCH_TARGET } from "../../../Config/theme";
import AddPhotoButton from "./AddPhotoButton";

/** The one thing that would firm up a result that rests on similar sales, if there is one. */
const NextStep = ({ scan, search, onEditTitle }) => {
    const button = { disabled: search.isRunning, style: styles.button };
    const wantsPhoto = Boolean(scan.nextPhoto) || scan.doubt === "photo";

    if (wantsPhoto && canAddPhoto(scan))
        return <AddPhotoButton scan={scan} {...button} />;
    if (scan.choices.length > 0) return null;
    if (!wantsPhoto && scan.doubt !== "vague") return null;
    return (
        <Button
            label="Add to the title"
            icon="edit-2"
            variant="outline"
            onPress={onEditTitle}
            {...button}
        />
    );
};

export default NextStep;

const styles = StyleSheet.create({
    button: { minHeight: TOUCH_TARGET },
});
