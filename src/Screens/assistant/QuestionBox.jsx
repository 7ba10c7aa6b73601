import { MAX_QUESTION_LENGTH } from "@tagworth/rules/assistant";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Input from "../../Components/form/Input";
import { fieldBox } from "../../Components/form/Labelled";
import IconButton from "../../Components/IconButton";
import { colors, radius, space } from "../../Config/theme";

const QuestionBox = ({ value, onChange, canSend, onSend }) => {
    const [isFocused, setIsFocused] = useState(false);
    const isReady = canSend && value.trim() !== "";

    return (
        <View style={styles.line}>
            <View style={[fieldBox({ isFocused }), styles.field]}>
                <Input
                    label="Your question"
                    placeholder="Ask about your business"
                    value={value}
                    maxLength={MAX_QUESTION_LENGTH}
                    enterKeyHint="send"
                    onChange={onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    onSubmitEditing={() => isReady && onSend()}
                />
            </View>
            <IconButton
                icon="send"
                label="Send"
                color="inverse"
                disabled={!isReady}
                style={styles.send}
                onPress={onSend}
            />
        </View>
    );
};

export default QuestionBox;

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.sm },
    field: { flex: 1 },
    send: {
        width: 52,
        borderRadius: radius.control,
        backgroundColor: colors.primary,
    },
});
