import { moneyText } from "@tagworth/rules/money";
import { PRESETS_AS_OF } from "@tagworth/rules/platforms";
import { StyleSheet, View } from "react-native";
import Button from "../../../Components/Button";
import Card, { cardSurface } from "../../../Components/Card";
import ShortList from "../../../Components/ShortList";
import Text from "../../../Components/Text";
import { factsText } from "../../../Components/wording";
import { useServices, useToast } from "../../../Config/contexts";
import { space } from "../../../Config/theme";
import { useProceeds } from "./useProceeds";
import WorthBanner from "./WorthBanner";

const SHOWN_PLATFORMS = 4;

/** What the user's own item is worth, what each platform would leave them, and a title to list it by. */
const OwnedCards = ({ scan, judgement, isSearching, children }) => {
    const { clipboard } = useServices();
    const toast = useToast();
    const { title, currency } = scan;
    const proceeds = useProceeds(scan)(judgement.suggestedList);

    const copyTitle = () => {
        clipboard.copy(title);
        toast("Title copied.");
    };

    return (
        <>
            <View style={cardSurface}>
                <WorthBanner
                    judgement={judgement}
                    currency={currency}
                    isSearching={isSearching}
                />
                <View style={styles.body}>
                    <Text variant="strong">
                        List at {moneyText(judgement.suggestedList, currency)}{" "}
                        and you'd keep
                    </Text>
                    <ShortList
                        rows={proceeds}
                        count={SHOWN_PLATFORMS}
                        label="platforms"
                        renderRow={row => (
                            <ProceedsRow
                                key={row.platform.name}
                                {...row}
                                currency={currency}
                            />
                        )}
                    />
                    {proceeds.some(({ platform }) => !platform.id) && (
                        <Text variant="caption" color="muted">
                            Platforms that you haven't added use {PRESETS_AS_OF}
                            .
                        </Text>
                    )}
                    {children}
                </View>
            </View>
            <Card
                title="Title for your listing"
                aside={
                    <Button
                        label="Copy"
                        aria-label="Copy title"
                        icon="copy"
                        variant="link"
                        onPress={copyTitle}
                    />
                }
                style={styles.title}
            >
                <Text selectable>{title}</Text>
            </Card>
        </>
    );
};

export default OwnedCards;

const ProceedsRow = ({ platform, fees, postage, net, currency }) => {
    const money = cents => moneyText(cents, currency);
    const costs = factsText([
        fees > 0 ? `Fees ${money(fees)}` : "No fees",
        postage > 0 && `Shipping ${money(postage)}`,
    ]);

    return (
        <View
            accessible
            role="group"
            aria-label={`${platform.name}: ${money(net)}. ${costs}`}
            style={styles.row}
        >
            <View style={styles.words}>
                <Text variant="label">{platform.name}</Text>
                <Text variant="caption" color="muted">
                    {costs}
                </Text>
            </View>
            <Text variant="heading" color={net < 0 ? "loss" : "ink"}>
                {money(net)}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    body: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
    },
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1 },
    title: { gap: space.xs },
});
