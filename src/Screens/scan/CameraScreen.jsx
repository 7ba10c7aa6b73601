import { useIsFocused } from "@react-navigation/native";
import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsAppActive } from "../../Api/connection";
import IconButton from "../../Components/IconButton";
import LeaveGuard from "../../Components/LeaveGuard";
import ScansLeftTag from "../../Components/ScansLeftTag";
import { useServices } from "../../Config/contexts";
import { colors, radius, space } from "../../Config/theme";
import { askingPriceError } from "./askingPriceError";
import NoCamera from "./camera/NoCamera";
import PhotoTray from "./camera/PhotoTray";
import ScanOptions from "./camera/ScanOptions";
import ShutterBar from "./camera/ShutterBar";
import { useScanDraft } from "./camera/useScanDraft";

const CameraScreen = ({ navigation, route }) => {
    const { camera, gallery } = useServices();
    const { status, hasTorch } = camera.useAccess();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const viewfinder = useRef(null);
    const draft = useScanDraft(route.params);
    const [isTorchOn, setIsTorchOn] = useState(false);

    const hasCamera = status === "granted";
    const priceError = askingPriceError(draft.askingPrice);
    const canSend = !draft.isBusy && !priceError;
    const canAddPhoto = canSend && draft.photoUris.length < MAX_DEEP_PHOTOS;
    const pickPhoto = () => draft.addPhoto(gallery.pickPhoto);

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <View style={[styles.topLine, { marginTop: insets.top }]}>
                <IconButton
                    icon="x"
                    label="Close camera"
                    color="inverse"
                    onPress={() => navigation.goBack()}
                />
                <ScansLeftTag tone="night" />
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
                            isActive={isFocused && isAppActive}
                            isTorchOn={isTorchOn}
                        />
                    )}
                    {!hasCamera && status !== "asking" && (
                        <NoCamera
                            status={status}
                            canPick={canAddPhoto}
                            onPickPhoto={pickPhoto}
                        />
                    )}
                    <PhotoTray
                        draft={draft}
                        showsHint={hasCamera}
                        canSend={canSend}
                    />
                </View>
                <ScanOptions draft={draft} priceError={priceError} />
                <ShutterBar
                    canShoot={hasCamera && canAddPhoto}
                    canPick={canAddPhoto}
                    canType={canSend}
                    onShoot={() =>
                        draft.addPhoto(() => viewfinder.current.capture())
                    }
                    onPickPhoto={pickPhoto}
                    onTitle={draft.sendTitle}
                />
            </View>
            <LeaveGuard
                when={draft.hasUnsentPhotos}
                message="The photos you took haven't been scanned."
            />
        </KeyboardAvoidingView>
    );
};

export default CameraScreen;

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
});
