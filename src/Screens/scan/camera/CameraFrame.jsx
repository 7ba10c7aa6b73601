import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsAppActive } from "../../../Api/connection";
import IconButton from "../../../Components/IconButton";
import Tag from "../../../Components/Tag";
import { useServices } from "../../../Config/contexts";
import { colors, radius, space } from "../../../Config/theme";
import NoCamera from "./NoCamera";
import ShutterBar from "./ShutterBar";
import { useSteadyBarcode } from "./useSteadyBarcode";

/**
 * The viewfinder with its torch, gallery and shutter. `tag` goes at the top, `hint` and `tray`
 * over the picture, and `options` under it. `onPhoto` gets a function that takes or picks the photo.
 * While it `readsBarcodes`, the shutter also gives `onPhoto` the barcode in view, and
 * `onSteadyBarcode` gets the same two without a tap.
 */
const CameraFrame = ({
    tag,
    hint,
    tray,
    options,
    sideButton,
    canAddPhoto,
    readsBarcodes = false,
    onPhoto,
    onSteadyBarcode,
}) => {
    const navigation = useNavigation();
    const { camera, gallery } = useServices();
    const { status, hasTorch } = camera.useAccess();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const viewfinder = useRef(null);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const steady = useSteadyBarcode(digits =>
        onSteadyBarcode?.(
            () => viewfinder.current.capture({ isSilent: true }),
            digits,
        ),
    );

    const barcode = readsBarcodes ? steady.barcode : null;
    const awaitsShutter = barcode && !onSteadyBarcode;
    const isActive = isFocused && isAppActive;
    const hasCamera = status === "granted";
    const pickPhoto = () => onPhoto(gallery.pickPhoto);

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <View style={[styles.topLine, { marginTop: insets.top }]}>
                <IconButton
                    icon="x"
                    label="Close camera"
                    color="inverse"
                    onPress={() => navigation.goBack()}
                />
                {tag}
                <IconButton
                    icon={isTorchOn ? "zap" : "zap-off"}
                    label="Torch"
                    role="switch"
                    aria-checked={isTorchOn}
                    color={isTorchOn ? "highlight" : "inverse"}
                    disabled={!hasCamera || !hasTorch}
                    onPress={() => setIsTorchOn(!isTorchOn)}
                />
            </View>

            <View
                style={[
                    styles.body,
                    { paddingBottom: insets.bottom + space.md },
                ]}
            >
                <View style={styles.viewfinder} onTouchStart={Keyboard.dismiss}>
                    {hasCamera && (
                        <camera.Viewfinder
                            ref={viewfinder}
                            isActive={isActive}
                            isTorchOn={isTorchOn}
                            onBarcodes={
                                readsBarcodes && isActive
                                    ? steady.onBarcodes
                                    : null
                            }
                        />
                    )}
                    {!hasCamera && status !== "asking" && (
                        <NoCamera
                            status={status}
                            canPick={canAddPhoto}
                            onPickPhoto={pickPhoto}
                        />
                    )}
                    <View style={styles.overlay}>
                        {awaitsShutter && (
                            <Tag
                                tone="gain"
                                icon="check"
                                label="Barcode found. Tap the shutter"
                                style={styles.hint}
                            />
                        )}
                        {hasCamera && hint && !awaitsShutter && (
                            <Tag
                                tone="night"
                                label={hint}
                                style={styles.hint}
                            />
                        )}
                        {tray}
                    </View>
                </View>
                {options}
                <ShutterBar
                    canShoot={hasCamera && canAddPhoto}
                    canPick={canAddPhoto}
                    onShoot={() =>
                        onPhoto(() => viewfinder.current.capture(), barcode)
                    }
                    onPickPhoto={pickPhoto}
                >
                    {sideButton}
                </ShutterBar>
            </View>
        </KeyboardAvoidingView>
    );
};

export default CameraFrame;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.night },
    topLine: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingHorizontal: space.xs,
    },
    body: { flex: 1, gap: space.md, paddingHorizontal: space.lg },
    viewfinder: {
        flex: 1,
        justifyContent: "flex-end",
        overflow: "hidden",
        borderRadius: radius.card,
        backgroundColor: colors.nightRaised,
    },
    overlay: { gap: space.sm, padding: space.md },
    hint: { alignSelf: "center", paddingVertical: 6 },
});
