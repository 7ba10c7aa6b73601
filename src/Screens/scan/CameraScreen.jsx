import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { countText } from "@tagworth/rules/text";
import Button from "../../Components/Button";
import LeaveGuard from "../../Components/LeaveGuard";
import ScansLeftTag from "../../Components/ScansLeftTag";
import { useScanStore } from "../../Config/contexts";
import { useChangeSettings } from "../../stores/account";
import { askingPriceError } from "./askingPriceError";
import CameraFrame from "./camera/CameraFrame";
import ModeSwitch from "./camera/ModeSwitch";
import PhotoTray, { nextShotHint } from "./camera/PhotoTray";
import ScanOptions from "./camera/ScanOptions";
import TypeItButton from "./camera/TypeItButton";
import { useScanDraft } from "./camera/useScanDraft";

const CameraScreen = ({ navigation, route }) => {
    const changeSettings = useChangeSettings();
    const { shelf } = useScanStore();
    const draft = useScanDraft(route.params);
    const priceError = askingPriceError(draft.askingPrice);
    const canSend = !draft.isBusy && !priceError;
    const photoCount = draft.photoUris.length;
    // A standard scan sends its photo by itself, so it needs the button only after that has failed.
    const awaitsSending = photoCount > 0 && (draft.deep || !draft.isBusy);

    function changeMode(mode) {
        if (mode !== "shelf")
            return changeSettings({ scansOwnItems: mode === "owned" });
        if (draft.askingPrice !== null) shelf.setAskingPrice(draft.askingPrice);
        navigation.replace("Shelf");
    }

    return (
        <>
            <CameraFrame
                tag={<ScansLeftTag tone="night" />}
                hint={nextShotHint(draft)}
                tray={<PhotoTray draft={draft} />}
                options={
                    <>
                        <ScanOptions draft={draft} priceError={priceError} />
                        {awaitsSending ? (
                            <Button
                                label={`Scan ${countText(photoCount, "photo")}`}
                                busy={draft.isBusy}
                                disabled={!canSend}
                                onPress={draft.sendPhotos}
                            />
                        ) : (
                            <ModeSwitch
                                mode={draft.isOwned ? "owned" : "single"}
                                disabled={draft.isBusy}
                                onChange={changeMode}
                            />
                        )}
                    </>
                }
                sideButton={
                    <TypeItButton
                        photoCount={photoCount}
                        disabled={!canSend}
                        onTitle={draft.sendTitle}
                    />
                }
                canAddPhoto={canSend && photoCount < MAX_DEEP_PHOTOS}
                readsBarcodes={!draft.deep}
                onPhoto={draft.addPhoto}
            />
            <LeaveGuard
                when={draft.hasUnsentPhotos}
                message="The photos you took haven't been scanned."
            />
        </>
    );
};

export default CameraScreen;
