import { binText } from "@tagworth/rules/bins";
import { ITEMS } from "@tagworth/rules/items";
import { isSold, statusOf, statusText } from "@tagworth/rules/itemStatus";
import { percentText, roiOf } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import Amount from "../../../Components/Amount";
import Card from "../../../Components/Card";
import PhotoField from "../../../Components/form/PhotoField";
import Heading from "../../../Components/Heading";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import { useSync, useToast } from "../../../Config/contexts";
import { colors, space } from "../../../Config/theme";
import { useHasWaitingEdit } from "../../../stores/records";
import { STATUS_TONES } from "../itemWording";
import { useItemPlatforms } from "../useItemPlatforms";

/** What the item is, where it is, and what it has made or should make. */
const TitleCard = ({ item }) => {
    const { change } = useSync();
    const toast = useToast();
    const isWaiting = useHasWaitingEdit(item.id);
    const profit = useItemPlatforms().profitOrEstimate(item);

    const changePhoto = photoId =>
        change(ITEMS, item.id, { photoId }).catch(error =>
            toast(error.message),
        );

    return (
        <Card>
            <View style={styles.identity}>
                <PhotoField value={item.photoId} onChange={changePhoto} />
                <View style={styles.words}>
                    <Heading>{item.title}</Heading>
                    <View style={styles.tags}>
                        <Tag
                            label={statusText(item)}
                            tone={STATUS_TONES[statusOf(item)]}
                        />
                        {item.bin !== "" && (
                            <Tag
                                icon="archive"
                                label={binText(item.bin)}
                                style={styles.tag}
                            />
                        )}
                        {item.sku !== "" && (
                            <Tag
                                icon="hash"
                                label={item.sku}
                                style={styles.tag}
                            />
                        )}
                        {isWaiting && (
                            <Tag
                                label="To sync"
                                icon="upload-cloud"
                                tone="caution"
                            />
                        )}
                    </View>
                </View>
            </View>
            {profit !== null && (
                <View style={styles.profit}>
                    <View accessible>
                        <Text variant="caption" color="muted">
                            {isSold(item) ? "Profit" : "Estimated profit"}
                        </Text>
                        <Amount
                            variant="headline"
                            cents={profit}
                            currency={item.currency}
                            isProfit={isSold(item) || profit < 0}
                        />
                    </View>
                    {item.cost > 0 && (
                        <Tag
                            label={`ROI ${percentText(roiOf(profit, item.cost))}`}
                            tone={profit < 0 ? "loss" : "neutral"}
                        />
                    )}
                </View>
            )}
        </Card>
    );
};

export default TitleCard;

const styles = StyleSheet.create({
    identity: { flexDirection: "row", gap: space.md },
    words: { flex: 1, justifyContent: "center", gap: space.xs },
    tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
    tag: { maxWidth: "100%" },
    profit: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.sm,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
