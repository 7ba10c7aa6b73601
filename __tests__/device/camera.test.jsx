import { act, render, renderHook } from "@testing-library/react-native";
import { createRef } from "react";
import {
    Camera,
    getAllCameraDevices,
    getDefaultCameraDevice,
    useCameraPermission,
    useObjectOutput,
    usePhotoOutput,
} from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";
import { camera } from "../../src/Device/camera";
import { useBarcodeOutput as useAndroidOutput } from "../../src/Device/useBarcodeOutput.android";

jest.mock("react-native-vision-camera", () => ({
    Camera: jest.fn(() => null),
    CommonResolutions: {},
    getAllCameraDevices: jest.fn(),
    getDefaultCameraDevice: jest.fn(),
    useObjectOutput: jest.fn(),
    useCameraPermission: jest.fn(),
    usePhotoOutput: jest.fn(),
}));

jest.mock("react-native-vision-camera-barcode-scanner", () => ({
    useBarcodeScannerOutput: jest.fn(),
}));

const MAIN_LENS = {
    type: "wide-angle",
    hasTorch: true,
    zoomLensSwitchFactors: [],
};
const TRIPLE = { type: "triple", zoomLensSwitchFactors: [2, 6] };

const requestPermission = jest.fn();
const capturePhotoToFile = jest.fn();

const settle = () => act(async () => {});
const cameraProps = () => Camera.mock.lastCall[0];

function setPermission(status) {
    useCameraPermission.mockReturnValue({
        hasPermission: status === "authorized",
        canRequestPermission: status === "not-determined",
        requestPermission,
    });
}

/** Each status that the camera screen would show, in order. */
async function shownStatuses() {
    const statuses = new Set();
    renderHook(() => statuses.add(camera.useAccess().status));
    await settle();
    return [...statuses];
}

async function openViewfinder(props) {
    const ref = createRef();
    render(<camera.Viewfinder ref={ref} isActive {...props} />);
    await settle();
    return ref.current;
}

beforeEach(() => {
    requestPermission.mockReset().mockResolvedValue(false);
    getDefaultCameraDevice.mockResolvedValue(MAIN_LENS);
    getAllCameraDevices.mockReturnValue([MAIN_LENS]);
    usePhotoOutput.mockReturnValue({ capturePhotoToFile });
    setPermission("not-determined");
});

test("a camera that the user allows never shows as missing or denied", async () => {
    requestPermission.mockImplementation(async () =>
        setPermission("authorized"),
    );

    expect(await shownStatuses()).toEqual(["asking", "granted"]);
});

test("one refusal is a denial, although Android would let the app ask again", async () => {
    expect(await shownStatuses()).toEqual(["asking", "denied"]);
    expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("a camera allowed in Settings opens on return", async () => {
    const { result, rerender } = renderHook(camera.useAccess);
    await settle();

    setPermission("authorized");
    rerender();

    expect(result.current.status).toBe("granted");
});

test("a phone without a camera is not asked for one", async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    expect(await shownStatuses()).toEqual(["asking", "missing"]);
    expect(requestPermission).not.toHaveBeenCalled();
});

test("a camera service that fails to start counts as no camera", async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error("CameraX failed"));

    expect(await shownStatuses()).toEqual(["asking", "missing"]);
});

test("a capture gives a uri, where the library gives a path", async () => {
    capturePhotoToFile.mockResolvedValue({ filePath: "/cache/photo.jpg" });
    const viewfinder = await openViewfinder();

    expect(await viewfinder.capture()).toBe("file:///cache/photo.jpg");
});

test("a failed capture is put in plain words", async () => {
    capturePhotoToFile.mockRejectedValue(new Error("Not bound to a camera"));
    const viewfinder = await openViewfinder();

    await expect(viewfinder.capture()).rejects.toThrow(
        "Couldn't take the photo",
    );
});

test("the torch is lit only once the camera runs", async () => {
    await openViewfinder({ isTorchOn: true });
    expect(cameraProps().torchMode).toBeUndefined();

    act(cameraProps().onStarted);
    expect(cameraProps().torchMode).toBe("on");
});

test("a camera without a torch is given no torch mode", async () => {
    getDefaultCameraDevice.mockResolvedValue({ ...MAIN_LENS, hasTorch: false });
    await openViewfinder({ isTorchOn: false });

    act(cameraProps().onStarted);

    expect(cameraProps().torchMode).toBeUndefined();
});

test("an iPhone may buzz while the camera runs", async () => {
    await openViewfinder();

    expect(cameraProps().allowHapticsAndSystemSoundsPlayback).toBe(true);
});

test("a Pro iPhone gets the camera that switches lenses, so that it can focus up close", async () => {
    getAllCameraDevices.mockReturnValue([MAIN_LENS, TRIPLE]);
    await openViewfinder();

    expect(cameraProps().device).toBe(TRIPLE);
});

test("a camera that switches lenses opens on its main lens", async () => {
    getAllCameraDevices.mockReturnValue([MAIN_LENS, TRIPLE]);
    await openViewfinder();
    const setZoom = jest.fn();
    cameraProps().ref.current = { controller: { setZoom } };

    act(cameraProps().onStarted);

    expect(setZoom).toHaveBeenCalledWith(2);
});

test("Android, which lists no switch factors, keeps its default camera", async () => {
    getAllCameraDevices.mockReturnValue([
        { ...TRIPLE, zoomLensSwitchFactors: [] },
    ]);
    await openViewfinder();

    expect(cameraProps().device).toBe(MAIN_LENS);
});

test("a frame's barcodes are given as the digits that sales are stored under", async () => {
    const onBarcodes = jest.fn();
    await openViewfinder({ onBarcodes });

    useObjectOutput.mock.lastCall[0].onObjectsScanned([
        { type: "ean-13", value: "9780000000002" },
        { type: "upc-e", value: "01234565" },
        { type: "ean-8", value: undefined },
    ]);

    expect(onBarcodes).toHaveBeenCalledWith(["9780000000002", "012345000065"]);
});

test("Android's scanner gives its barcodes in the same shape", () => {
    const onCodes = jest.fn();
    renderHook(() => useAndroidOutput(onCodes));

    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
        { format: "upc-e", rawValue: "01234565" },
    ]);

    expect(onCodes).toHaveBeenCalledWith([
        { format: "upc-e", value: "01234565" },
    ]);
});
