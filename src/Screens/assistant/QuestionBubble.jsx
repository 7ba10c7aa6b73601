import { StyleSheet, View } from "react-native";
import Text from "../../Components/Text";
import { colors, radius, space } from "../../Config/theme";

const QuestionBubble = ({ text }) => (
    <View style={styles.bubble}>
        <Text color="inverse" selectable>
            {text}
        </Text>
    </View>
);

export default QuestionBubble;

const styles = StyleSheet.create({
    bubble: {
        alignSelf: "flex-end",
        maxWidth: "85%",
        marginTop: space.md,
        paddingHorizontal: space.lg,
        paddingVertical: 10,
        borderRadius: radius.card,
        borderBottomRightRadius: space.xs,
        backgroundColor: colors.primary,
    },
});
