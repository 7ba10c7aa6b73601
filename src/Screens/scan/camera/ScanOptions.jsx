import { useNavigation } from "@react-navigation/native";
import { DEEP_SCAN_CREDITS } from "@tagworth/rules/allowance";
import { compWindow } from "@tagworth/rules/compFigures";
import { CURRENCIES } from "@tagworth/rules/money";
import { MAX_DEEP_PHOTOS } from "@tagworth/rules/scans";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../../Api/account";
import ConfirmDialog from "../../../Components/ConfirmDialog";
import Input from "../../../Components/form/Input";
import { fieldBox } from "../../../Components/form/Labelled";
import { MONEY, useTypedNumber } from "../../../Components/form/useTypedNumber";
import Icon from "../../../Components/Icon";
import Notice from "../../../Components/Notice";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, space } from "../../../Config/theme";
import { paywallParams } from "../paywallParams";

const { days, limit } = compWindow(true);
const UPSELL = `Deep Scan reads up to ${MAX_DEEP_PHOTOS} photos and compares up to ${limit} sales from ${days} days. It comes with a subscription, or costs ${DEEP_SCAN_CREDITS} credits.`;

/** The asking price and the Deep Scan switch. */
const ScanOptions = ({ draft, priceError }) => {
    const navigation = useNavigation();
    const { currency } = useAccount();
    const typing = useTypedNumber(
        MONEY,
        draft.askingPrice,
        draft.setAskingPrice,
    );
    const [showsUpsell, setShowsUpsell] = useState(false);
    const isLocked = draft.isDeepLocked && !draft.deep;
    const unlockedIcon = draft.deep ? "check" : "layers";

    return (
        <>
            {priceError && <Notice tone="loss" message={priceError} />}
            <View style={styles.options}>
                <View
                    style={[
                        fieldBox({ error: priceError }),
                        styles.box,
                        styles.price,
                    ]}
                >
                    <Text color="nightMuted" aria-hidden>
                        {CURRENCIES[currency].symbol.trim()}
                    </Text>
                    <Input
                        label="Asking price"
                        placeholder="Asking price"
                        placeholderTextColor={colors.nightMuted}
                        style={styles.input}
                        {...typing}
                    />
                </View>
                <Touchable
                    role="switch"
                    aria-label={isLocked ? "Deep Scan, locked" : "Deep Scan"}
                    aria-checked={draft.deep}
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
                    <Text
                        variant="label"
                        color="inverse"
                        maxFontSizeMultiplier={1.3}
                    >
                        Deep Scan
                    </Text>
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
    options: { flexDirection: "row", gap: space.sm },
    box: { backgroundColor: colors.nightRaised },
    price: { flex: 1 },
    input: { color: colors.inverse, fontSize: 15 },
    switchedOn: {
        borderColor: colors.primaryLight,
        backgroundColor: colors.primary,
    },
});
