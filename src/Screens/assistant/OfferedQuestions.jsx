import { StyleSheet, View } from "react-native";
import Icon from "../../Components/Icon";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { colors, radius, space } from "../../Config/theme";

const TITLE = "Try one of these";

/** The questions that a refusal offers instead. Without `onAsk` they cannot be tapped. */
const OfferedQuestions = ({ questions, onAsk }) => (
    <View role="group" aria-label={TITLE} style={styles.list}>
        <Text variant="caption" color="muted">
            {TITLE}
        </Text>
        {questions.map(question => (
            <Touchable
                key={question}
                disabled={!onAsk}
                style={styles.question}
                onPress={() => onAsk(question)}
            >
                <Text variant="label" color="primary" style={styles.words}>
                    {question}
                </Text>
                <Icon name="arrow-up-right" size={16} color="primary" />
            </Touchable>
        ))}
    </View>
);

export default OfferedQuestions;

const styles = StyleSheet.create({
    list: { gap: space.sm },
    question: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.primaryTint,
    },
    words: { flex: 1 },
});
