import { StyleSheet, View } from "react-native";
import Notice from "../../Components/Notice";
import ScansLeftTag from "../../Components/ScansLeftTag";
import { useChangeSettings } from "../../stores/account";
import { useShelf } from "../../stores/scans";
import { askingPriceError } from "./askingPriceError";
import AskingPriceBox from "./camera/AskingPriceBox";
import CameraFrame from "./camera/CameraFrame";
import ModeSwitch from "./camera/ModeSwitch";
import { SideButton } from "./camera/ShutterBar";
import { useShelfScanning } from "./shelf/useShelfScanning";
import VerdictStrip from "./shelf/VerdictStrip";

/** The camera stays open, and each verdict joins a strip over the viewfinder. */
const ShelfScreen = ({ navigation }) => {
    const changeSettings = useChangeSettings();
    const shelf = useShelf();
    const scanning = useShelfScanning(shelf);
    const { askingPrice, scans, kept } = shelf;
    const priceError = askingPriceError(askingPrice);

    async function changeMode(mode) {
        await changeSettings({ scansOwnItems: mode === "owned" });
        navigation.replace("Camera", { askingPrice });
    }

    const tray = (
        <>
            {scanning.isOutOfScans && (
                <Notice
                    tone="caution"
                    message="No scans left."
                    action={{ label: "Get more", onPress: scanning.offerScans }}
                />
            )}
            <VerdictStrip shelf={shelf} repeat={scanning.repeat} />
        </>
    );
    const options = (
        <>
            {priceError && <Notice tone="loss" message={priceError} />}
            <View style={styles.line}>
                <AskingPriceBox
                    note="for each item"
                    value={askingPrice}
                    error={priceError}
                    onChange={shelf.setAskingPrice}
                />
            </View>
            <ModeSwitch mode="shelf" onChange={changeMode} />
        </>
    );

    return (
        <CameraFrame
            tag={<ScansLeftTag tone="night" />}
            hint={scans.length === 0 && "Show a barcode, or tap the shutter"}
            tray={tray}
            options={options}
            sideButton={
                <SideButton
                    icon="shopping-bag"
                    label={
                        kept.length > 0 ? `Finish (${kept.length})` : "Finish"
                    }
                    onPress={() => navigation.navigate("ShelfSummary")}
                />
            }
            canAddPhoto={!priceError && !scanning.isTaking}
            readsBarcodes={!priceError}
            onPhoto={scanning.onShutter}
            onSteadyBarcode={scanning.onSteadyBarcode}
        />
    );
};

export default ShelfScreen;

const styles = StyleSheet.create({ line: { flexDirection: "row" } });
