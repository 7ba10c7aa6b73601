import { useNavigation } from "@react-navigation/native";

/** Gives a function that leaves a result for the camera, or for the shelf that it was opened from. */
export function useScanAnother() {
    const navigation = useNavigation();
    return cameraParams => {
        if (navigation.getState().routes.some(({ name }) => name === "Shelf"))
            navigation.popTo("Shelf");
        else navigation.replace("Camera", cameraParams);
    };
}
