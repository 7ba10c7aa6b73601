import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";

const ONE_PHOTO = { mediaType: "photo", presentationStyle: "fullScreen" };

const NOT_OPENED = "Couldn't open that photo. Try another.";
const NO_CAMERA = "Couldn't open the camera. Pick from the gallery instead.";
const NOT_ALLOWED =
    "Allow the camera in your phone's Settings, or pick from the gallery.";

export const gallery = {
    // The system's own picker, which needs no permission.
    async pickPhoto() {
        return pickedUri(await launchImageLibrary(ONE_PHOTO), NOT_OPENED);
    },

    async takePhoto() {
        if (!(await mayUseCamera())) throw new Error(NOT_ALLOWED);
        return pickedUri(await launchCamera(ONE_PHOTO), NO_CAMERA);
    },
};

// The picker never asks: without the permission it fails on Android and shows black on iOS.
async function mayUseCamera() {
    const status = VisionCamera.cameraPermissionStatus;
    return status === "not-determined"
        ? VisionCamera.requestCameraPermission()
        : status === "authorized";
}

function pickedUri(answer, failureMessage) {
    if (answer.didCancel) return null;
    const uri = answer.assets?.[0]?.uri;
    if (!uri) throw new Error(failureMessage, { cause: answer });
    return uri;
}
