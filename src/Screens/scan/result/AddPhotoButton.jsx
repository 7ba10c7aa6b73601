import { useNavigation } from "@react-navigation/native";
import Button from "../../../Components/Button";
import { nextPhotoText } from "../nextPhotoText";

const AddPhotoButton = ({
    scan: { id, nextPhoto, chargedFrom },
    ...button
}) => {
    const navigation = useNavigation();
    const params = { scanId: id, nextPhoto, isFree: chargedFrom !== null };
    return (
        <Button
            label={nextPhotoText(nextPhoto)}
            icon="camera"
            variant="outline"
            onPress={() => navigation.navigate("AddPhoto", params)}
            {...button}
        />
    );
};

export default AddPhotoButton;
