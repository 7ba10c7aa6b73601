import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";
import { gallery } from "../../src/Device/gallery";

jest.mock("react-native-image-picker", () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));
jest.mock("react-native-vision-camera", () => ({
    VisionCamera: { requestCameraPermission: jest.fn() },
}));

const PHOTO = "file:///cache/lamp.jpg";

beforeEach(() => {
    VisionCamera.cameraPermissionStatus = "authorized";
    launchCamera.mockResolvedValue({ assets: [{ uri: PHOTO }] });
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: PHOTO }] });
});

test("the gallery works with the camera denied", async () => {
    VisionCamera.cameraPermissionStatus = "denied";

    expect(await gallery.pickPhoto()).toBe(PHOTO);
});

test("closing the gallery gives null", async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await gallery.pickPhoto()).toBeNull();
});

test("a photo that the gallery cannot load fails in plain words", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: "others" });

    await expect(gallery.pickPhoto()).rejects.toThrow(
        "Couldn't open that photo",
    );
});

test("the first photo is taken once the user allows the camera", async () => {
    VisionCamera.cameraPermissionStatus = "not-determined";
    VisionCamera.requestCameraPermission.mockResolvedValue(true);

    expect(await gallery.takePhoto()).toBe(PHOTO);
});

test("taking a photo with the camera denied points to Settings", async () => {
    VisionCamera.cameraPermissionStatus = "denied";

    await expect(gallery.takePhoto()).rejects.toThrow("Settings");
});

test("taking a photo without a camera points to the gallery", async () => {
    launchCamera.mockResolvedValue({ errorCode: "camera_unavailable" });

    await expect(gallery.takePhoto()).rejects.toThrow("Pick from the gallery");
});
