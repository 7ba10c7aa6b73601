import { monthText } from "@tagworth/rules/dates";
import { GOAL_TEXTS } from "@tagworth/rules/goalText";
import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import ProgressBar from "./ProgressBar";
import ShortList from "./ShortList";
import Tag from "./Tag";
import Text from "./Text";

export const STANDING_TAGS = {
    reached: { label: "Reached", icon: "check", tone: "gain" },
    onTrack: { label: "On track", tone: "info" },
    behind: { label: "Behind", tone: "caution" },
    missed: { label: "Missed", tone: "neutral" },
};

const Meter = ({ texts, progress, currency }) => (
    <View style={styles.meter}>
        <View style={styles.line}>
            <Text color="muted" style={styles.achieved}>
                {texts.achieved(progress, currency)}
            </Text>
            <Tag {...STANDING_TAGS[progress.standing]} />
        </View>
        <ProgressBar
            label={`${texts.name} goal`}
            share={progress.percent / 100}
        />
    </View>
);

/** In a card, a bar for each target of each month in `goalResults`, the first `count` at once. */
const GoalHistory = ({ results, count, currency }) => (
    <ShortList
        rows={results}
        count={count}
        label="earlier goals"
        renderRow={result => (
            <View key={result.month} style={styles.month}>
                <Text variant="label">{monthText(result.month)}</Text>
                {Object.entries(GOAL_TEXTS).map(
                    ([kind, texts]) =>
                        result[kind] && (
                            <Meter
                                key={kind}
                                texts={texts}
                                progress={result[kind]}
                                currency={currency}
                            />
                        ),
                )}
            </View>
        )}
    />
);

export default GoalHistory;

const styles = StyleSheet.create({
    month: { gap: space.xs },
    meter: { gap: space.xs, paddingBottom: space.sm },
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    achieved: { flex: 1 },
});
