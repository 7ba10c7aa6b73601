import { expandUpcE } from "@tagworth/rules/barcodes";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import {
    Camera,
    CommonResolutions,
    getAllCameraDevices,
    getDefaultCameraDevice,
    useCameraPermission,
    usePhotoOutput,
} from "react-native-vision-camera";
import { withFailureMessage } from "./failure";
import { useBarcodeOutput } from "./useBarcodeOutput";

const PHOTO = {
    // Well above the uploaded size, and quicker to save and shrink than the whole sensor.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: "jpeg",
    // On Android, "balanced" already selects CameraX's low-latency mode.
    qualityPrioritization: Platform.OS === "ios" ? "speed" : "balanced",
};

const NOT_CAPTURED = "Couldn't take the photo. Try again.";

// The iPhone cameras that include the ultra-wide lens, the best first.
const LENS_SWITCHING_TYPES = ["triple", "dual-wide"];

/**
 * A Pro iPhone's default camera cannot focus nearer than 20 cm, so this prefers one that switches
 * to the ultra-wide lens up close. Android lists no switch factors, and keeps its default.
 */
async function findBackCamera() {
    // The list of devices is filled by the time that this answers.
    const usual = await getDefaultCameraDevice("back");
    const switching = LENS_SWITCHING_TYPES.flatMap(type =>
        getAllCameraDevices().filter(device => device.type === type),
    ).find(device => device.zoomLensSwitchFactors.length > 0);
    return switching ?? usual;
}

const digitsOf = ({ format, value }) =>
    format === "upc-e" ? expandUpcE(value) : value;

// The library's own hook answers the same for "still looking" and "there is none".
function useBackCamera() {
    const [search, setSearch] = useState({ isLooking: true, device: null });
    useEffect(() => {
        findBackCamera()
            .catch(() => null)
            .then(device => setSearch({ isLooking: false, device }));
    }, []);
    return search;
}

/** Asks for the camera once. The library reads the permission again on return from Settings. */
function useAccess() {
    const { isLooking, device } = useBackCamera();
    const { hasPermission, canRequestPermission, requestPermission } =
        useCameraPermission();
    // After a first refusal, Android still says that it can be asked.
    const [hasAsked, setHasAsked] = useState(false);
    const mustAsk = Boolean(device) && canRequestPermission && !hasAsked;

    useEffect(() => {
        if (mustAsk) requestPermission().finally(() => setHasAsked(true));
    }, [mustAsk, requestPermission]);

    const hasTorch = Boolean(device?.hasTorch);
    if (isLooking || mustAsk) return { status: "asking", hasTorch };
    if (!device) return { status: "missing", hasTorch };
    return { status: hasPermission ? "granted" : "denied", hasTorch };
}

/** `onBarcodes` gets the digits of the barcodes in a frame, many times a second. */
const Viewfinder = ({ ref, isActive, isTorchOn, onBarcodes }) => {
    const { device } = useBackCamera();
    const photoOutput = usePhotoOutput(PHOTO);
    const barcodeOutput = useBarcodeOutput(codes =>
        onBarcodes?.(codes.filter(code => code.value).map(digitsOf)),
    );
    const nativeCamera = useRef(null);
    const [isRunning, setIsRunning] = useState(false);

    useImperativeHandle(ref, () => ({
        capture: ({ isSilent = false } = {}) =>
            withFailureMessage(NOT_CAPTURED, async () => {
                const photo = await photoOutput.capturePhotoToFile(
                    { enableShutterSound: !isSilent },
                    {},
                );
                return `file://${photo.filePath}`;
            }),
    }));

    if (!device) return null;

    // A stopped camera refuses a torch mode and forgets the last one, so each start sets it anew.
    const canSetTorch = isRunning && device.hasTorch;
    const torchMode = isTorchOn ? "on" : "off";

    function start() {
        setIsRunning(true);
        // A camera that switches lenses starts on the ultra-wide. Its first switch is to the main lens.
        const [mainLensZoom] = device.zoomLensSwitchFactors;
        if (mainLensZoom) nativeCamera.current.controller.setZoom(mainLensZoom);
    }

    return (
        <Camera
            ref={nativeCamera}
            device={device}
            outputs={[photoOutput, barcodeOutput]}
            isActive={isActive}
            torchMode={canSetTorch ? torchMode : undefined}
            // Android's default preview ignores clipping and the screen's transition.
            implementationMode="compatible"
            // Without this, the library leaves iOS free to mute the verdicts' buzzes.
            allowHapticsAndSystemSoundsPlayback
            enableNativeTapToFocusGesture
            enableNativeZoomGesture
            style={StyleSheet.absoluteFill}
            onStarted={start}
            onStopped={() => setIsRunning(false)}
        />
    );
};

export const camera = { useAccess, Viewfinder };
