import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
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
                tray={<PhotoTray draft={draft} canSend={canSend} />}
                options={
                    <>
                        <ScanOptions draft={draft} priceError={priceError} />
                        <ModeSwitch
                            mode={draft.isOwned ? "owned" : "single"}
                            disabled={draft.isBusy}
                            onChange={changeMode}
                        />
                    </>
                }
                sideButton={
                    <TypeItButton
                        photoCount={draft.photoUris.length}
                        disabled={!canSend}
                        onTitle={draft.sendTitle}
                    />
                }
                canAddPhoto={
                    canSend && draft.photoUris.length < MAX_DEEP_PHOTOS
                }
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
