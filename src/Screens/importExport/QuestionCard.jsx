import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import OptionRow from "../../Components/OptionRow";
import Rows from "../../Components/Rows";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";

/** Something that only the user can say about a file. It stays after its answer, to be changed. */
const QuestionCard = ({ title, message, options, answer, onAnswer }) => (
    <Card title={title}>
        {answer === null && (
            <Tag
                label="Needs an answer"
                icon="help-circle"
                tone="caution"
                style={styles.tag}
            />
        )}
        <Text color="muted">{message}</Text>
        {options.length > 0 && (
            <View role="radiogroup" aria-label={title}>
                <Rows>
                    {options.map(({ value, label }) => (
                        <OptionRow
                            key={label}
                            label={label}
                            isChecked={value === answer}
                            onPress={() => onAnswer(value)}
                        />
                    ))}
                </Rows>
            </View>
        )}
    </Card>
);

export default QuestionCard;

const styles = StyleSheet.create({
    tag: { alignSelf: "flex-start" },
});
