import { useFocusEffect } from "@react-navigation/native";
import { ITEMS } from "@tagworth/rules/items";
import { listingsToEnd } from "@tagworth/rules/listings";
import { rising } from "@tagworth/rules/lists";
import { change } from "@tagworth/rules/records/edits";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import CheckRow from "../../Components/CheckRow";
import ShortList from "../../Components/ShortList";
import Text from "../../Components/Text";
import { useSync, useToast } from "../../Config/contexts";
import { colors, space } from "../../Config/theme";
import { useItemPlatforms } from "./useItemPlatforms";

const FIRST_LISTINGS = 3;

const openListingsOf = items =>
    items.flatMap(item =>
        listingsToEnd(item).map(platformId => ({
            key: `${item.soldDate ?? item.removedDate} ${item.id} ${platformId}`,
            item,
            platformId,
        })),
    );

/** Reminds the seller of each listing that is still up for an item that has gone, until it is ticked off. */
const ListingsToEnd = ({ items }) => {
    const { save } = useSync();
    const toast = useToast();
    const { nameOf } = useItemPlatforms();
    const open = useMemo(() => openListingsOf(items), [items]);
    // A ticked listing stays until the user leaves the screen, so that a slip can be unticked.
    const [tapped, setTapped] = useState([]);
    useFocusEffect(useCallback(() => () => setTapped([]), []));

    const byKey = new Map(
        [...tapped, ...open].map(listing => [listing.key, listing]),
    );
    const newestFirst = [...byKey.values()].sort((a, b) =>
        rising(b.key, a.key),
    );
    if (newestFirst.length === 0) return null;

    function mark(listings, isUp) {
        setTapped([...tapped, ...listings]);
        const edits = listings.map(({ item, platformId }) =>
            change(ITEMS, item.id, { listedOn: { [platformId]: isUp } }),
        );
        save(edits).catch(error => toast(error.message));
    }

    function renderListing(listing) {
        const { key, item, platformId } = listing;
        const isEnded = !open.includes(listing);
        return (
            <CheckRow
                key={key}
                photoId={item.photoId}
                title={item.title}
                detail={`End on ${nameOf(platformId)}`}
                isChecked={isEnded}
                onPress={() => mark([listing], isEnded)}
            />
        );
    }

    return (
        <Card
            title="Listings to end"
            aside={
                open.length > FIRST_LISTINGS && (
                    <Button
                        label="Tick all"
                        variant="link"
                        onPress={() => mark(open, false)}
                    />
                )
            }
            style={styles.card}
        >
            <Text variant="caption" color="caution">
                Gone from your stock, but still for sale
            </Text>
            <ShortList
                rows={newestFirst}
                count={FIRST_LISTINGS}
                label="listings to end"
                renderRow={renderListing}
            />
        </Card>
    );
};

export default ListingsToEnd;

const styles = StyleSheet.create({
    card: {
        gap: 0,
        paddingBottom: space.md,
        backgroundColor: colors.cautionTint,
    },
});
