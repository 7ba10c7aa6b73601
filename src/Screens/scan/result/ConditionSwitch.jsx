import { CONDITIONS } from "@tagworth/rules/scans";
import { StyleSheet, View } from "react-native";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius } from "../../../Config/theme";

const LABELS = { used: "Used", new: "New", any: "Any" };
// The track is slimmer than its touch targets by this much, above and below.
const TRACK_INSET = 6;

/** Used, New or Any. While the search for one runs, that one shows as chosen. */
const ConditionSwitch = ({ scan, search }) => {
    const chosen = search.running?.condition ?? scan.condition;
    const choose = condition => {
        if (condition !== chosen && !search.isRunning)
            search.inCondition(condition);
    };

    return (
        <View role="radiogroup" aria-label="Condition" style={styles.switch}>
            <View style={styles.track} />
            {CONDITIONS.map(condition => (
                <Touchable
                    key={condition}
                    role="radio"
                    aria-checked={condition === chosen}
                    style={styles.target}
                    onPress={() => choose(condition)}
                >
                    <View
                        style={[
                            styles.segment,
                            condition === chosen && styles.chosen,
                        ]}
                    >
                        <Text
                            variant="tag"
                            color={condition === chosen ? "inverse" : "ink"}
                        >
                            {LABELS[condition]}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </View>
    );
};

export default ConditionSwitch;

const styles = StyleSheet.create({
    switch: { flexDirection: "row" },
    track: {
        position: "absolute",
        top: TRACK_INSET,
        bottom: TRACK_INSET,
        left: 0,
        right: 0,
        borderRadius: radius.pill,
        backgroundColor: colors.fill,
    },
    target: { paddingVertical: TRACK_INSET },
    segment: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 10,
        borderRadius: radius.pill,
    },
    chosen: { backgroundColor: colors.primary },
});
