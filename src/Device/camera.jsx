import { useEffect, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import {
    Camera,
    CommonResolutions,
    getDefaultCameraDevice,
    useCameraPermission,
    usePhotoOutput,
} from "react-native-vision-camera";
import { withFailureMessage } from "./failure";

// Well above the uploaded size, and quicker to save and shrink than the whole sensor.
const PHOTO = {
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: "jpeg",
};

const NOT_CAPTURED = "Couldn't take the photo. Try again.";

// The library's own hook answers the same for "still looking" and "there is none".
function useBackCamera() {
    const [search, setSearch] = useState({ isLooking: true, device: null });
    useEffect(() => {
        getDefaultCameraDevice("back")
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

const Viewfinder = ({ ref, isActive, isTorchOn }) => {
    const { device } = useBackCamera();
    const photoOutput = usePhotoOutput(PHOTO);
    const [isRunning, setIsRunning] = useState(false);

    useImperativeHandle(ref, () => ({
        capture: () =>
            withFailureMessage(NOT_CAPTURED, async () => {
                const photo = await photoOutput.capturePhotoToFile({}, {});
                return `file://${photo.filePath}`;
            }),
    }));

    if (!device) return null;

    // A stopped camera refuses a torch mode and forgets the last one, so each start sets it anew.
    const canSetTorch = isRunning && device.hasTorch;
    const torchMode = isTorchOn ? "on" : "off";

    return (
        <Camera
            device={device}
            outputs={[photoOutput]}
            isActive={isActive}
            torchMode={canSetTorch ? torchMode : undefined}
            // Android's default preview ignores clipping and the screen's transition.
            implementationMode="compatible"
            enableNativeTapToFocusGesture
            enableNativeZoomGesture
            style={StyleSheet.absoluteFill}
            onStarted={() => setIsRunning(true)}
            onStopped={() => setIsRunning(false)}
        />
    );
};

export const camera = { useAccess, Viewfinder };
