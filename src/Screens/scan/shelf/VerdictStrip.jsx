import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../../Config/theme";
import { useJudge } from "../useJudgement";
import SlideIn from "./SlideIn";
import StripCard from "./StripCard";
import { useVerdictBuzz } from "./useVerdictBuzz";

// Of the screen's width, so that the card before shows at the edge.
const CARD_SHARE = 0.76;
const WIDEST_CARD = 340;

/** A shelf's scans, with the newest in front. */
const VerdictStrip = ({ shelf, repeat }) => {
    const judge = useJudge();
    const list = useRef(null);
    const width = Math.min(
        useWindowDimensions().width * CARD_SHARE,
        WIDEST_CARD,
    );
    const rows = shelf.scans.map(scan => ({ scan, judgement: judge(scan) }));
    const firstId = shelf.scans[0]?.id;

    useVerdictBuzz(rows, repeat);
    useEffect(() => {
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [firstId, repeat]);

    if (rows.length === 0) return null;
    return (
        <SlideIn
            distance={width + space.sm}
            cue={`${firstId} ${repeat.count}`}
            style={styles.strip}
        >
            <FlatList
                ref={list}
                horizontal
                data={rows}
                keyExtractor={({ scan }) => scan.id}
                renderItem={({ item: { scan, judgement } }) => (
                    <StripCard
                        scan={scan}
                        judgement={judgement}
                        width={width}
                        isShownAgain={scan.id === repeat.scanId}
                        isKept={shelf.kept.includes(scan)}
                        onKeep={isKept => shelf.setKept(scan.id, isKept)}
                    />
                )}
                initialNumToRender={3}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.cards}
            />
        </SlideIn>
    );
};

export default VerdictStrip;

const styles = StyleSheet.create({
    strip: { marginHorizontal: -space.md },
    cards: { paddingLeft: space.md, paddingRight: space.xs },
});
