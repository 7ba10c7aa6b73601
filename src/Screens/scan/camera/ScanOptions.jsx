import { useNavigation } from "@react-navigation/native";
import { DEEP_SCAN_CREDITS } from "@tagworth/rules/allowance";
import { compWindow } from "@tagworth/rules/compFigures";
import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import { fieldBox } from "../../../Components/form/Labelled";
import Icon from "../../../Components/Icon";
import Notice from "../../../Components/Notice";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, space } from "../../../Config/theme";
import { paywallParams } from "../paywallParams";
import { useScanPrice } from "../useScanPrice";
import AskingPriceBox from "./AskingPriceBox";

const { days, limit } = compWindow(true);
const UPSELL = `Deep Scan reads up to ${MAX_DEEP_PHOTOS} photos and compares up to ${limit} sales from ${days} days. It comes with a subscription, or costs ${DEEP_SCAN_CREDITS} credits.`;

/** The asking price and the Deep Scan switch. */
const ScanOptions = ({ draft, priceError }) => {
    const navigation = useNavigation();
    const deepPrice = useScanPrice(true);
    const [showsUpsell, setShowsUpsell] = useState(false);
    const isLocked = draft.isDeepLocked && !draft.deep;
    const unlockedIcon = draft.deep ? "check" : "layers";

    return (
        <>
            {priceError && <Notice tone="loss" message={priceError} />}
            <View style={styles.options}>
                {!draft.isOwned && (
                    <AskingPriceBox
                        value={draft.askingPrice}
                        error={priceError}
                        onChange={draft.setAskingPrice}
                    />
                )}
                <Touchable
                    role="switch"
                    aria-label={isLocked ? "Deep Scan, locked" : "Deep Scan"}
                    aria-checked={draft.deep}
                    accessibilityHint={`Uses ${deepPrice}`}
                    style={[
                        fieldBox({}),
                        styles.box,
                        draft.deep && styles.switchedOn,
                    ]}
                    onPress={
                        isLocked ? () => setShowsUpsell(true) : draft.toggleDeep
                    }
                >
                    <Icon
                        name={isLocked ? "lock" : unlockedIcon}
                        size={16}
                        color="inverse"
                    />
                    <View>
                        <Text
                            variant="label"
                            color="inverse"
                            maxFontSizeMultiplier={1.3}
                        >
                            Deep Scan
                        </Text>
                        <Text
                            variant="caption"
                            color="inverse"
                            maxFontSizeMultiplier={1.3}
                        >
                            Uses {deepPrice}
                        </Text>
                    </View>
                </Touchable>
            </View>
            <ConfirmDialog
                visible={showsUpsell}
                title="Unlock Deep Scan"
                message={UPSELL}
                confirmLabel="See plans"
                cancelLabel="Not now"
                onConfirm={() =>
                    navigation.navigate(
                        "Paywall",
                        paywallParams("deep_scan_locked"),
                    )
                }
                onClose={() => setShowsUpsell(false)}
            />
        </>
    );
};

export default ScanOptions;

const styles = StyleSheet.create({
    options: { flexDirection: "row", justifyContent: "center", gap: space.sm },
    box: { backgroundColor: colors.nightRaised },
    switchedOn: {
        borderColor: colors.primaryLight,
        backgroundColor: colors.primary,
    },
});
