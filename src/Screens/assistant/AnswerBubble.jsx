import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Spinner from "../../Components/Spinner";
import Text from "../../Components/Text";
import { colors, space } from "../../Config/theme";
import CitedFigure from "./CitedFigure";
import OfferedQuestions from "./OfferedQuestions";

/** The text with its main amount in bold. A bare count is left plain, since a date could match it. */
function withEmphasis(text, figure) {
    const start =
        figure && figure.unit !== "count" ? text.indexOf(figure.text) : -1;
    if (start === -1) return text;
    return (
        <>
            {text.slice(0, start)}
            <Text variant="strong">{figure.text}</Text>
            {text.slice(start + figure.text.length)}
        </>
    );
}

const ScreenLink = ({ link: { label, screen, params } }) => {
    const navigation = useNavigation();
    return (
        <Button
            variant="outline"
            label={label}
            onPress={() => navigation.navigate(screen, params)}
        />
    );
};

const AnswerBubble = ({
    answer: { text, figures, suggestions, link },
    onAsk,
}) => (
    <Card style={styles.bubble}>
        <Text selectable>{withEmphasis(text, figures[0])}</Text>
        {figures.length > 0 && (
            <View style={styles.figures}>
                {figures.map((figure, index) => (
                    <CitedFigure key={index} figure={figure} />
                ))}
            </View>
        )}
        {suggestions?.length > 0 && (
            <OfferedQuestions questions={suggestions} onAsk={onAsk} />
        )}
        {link && <ScreenLink link={link} />}
    </Card>
);

export default AnswerBubble;

export const AwaitedAnswer = () => (
    <Card style={[styles.bubble, styles.awaited]}>
        <Spinner label="Working out the answer" size="small" />
    </Card>
);

const styles = StyleSheet.create({
    bubble: {
        marginTop: space.md,
        marginRight: space.xl,
        marginBottom: space.xs,
        borderBottomLeftRadius: space.xs,
    },
    awaited: { alignSelf: "flex-start" },
    figures: {
        gap: space.sm,
        paddingTop: space.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
