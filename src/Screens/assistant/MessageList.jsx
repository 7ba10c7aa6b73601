import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../Config/theme";
import AnswerBubble, { AwaitedAnswer } from "./AnswerBubble";
import QuestionBubble from "./QuestionBubble";

const FROM_THE_BOTTOM = { startRenderingFromBottom: true };

/** `awaited` is the `{id, question}` that has no answer yet, if any. */
const MessageList = ({ messages, awaited, header, onAsk }) => {
    const list = useRef(null);
    const isAwaiting =
        Boolean(awaited) && !messages.some(({ id }) => id === awaited.id);
    const shown = isAwaiting
        ? [
              ...messages,
              { id: awaited.id, role: "user", text: awaited.question },
          ]
        : messages;

    const lastId = shown.at(-1).id;
    const lastQuestion = shown.length - (isAwaiting ? 1 : 2);
    const seenId = useRef(lastId);

    // To the question rather than the end, so that a long answer is read from its start.
    useEffect(() => {
        if (seenId.current !== lastId)
            list.current.scrollToIndex({ index: lastQuestion, animated: true });
        seenId.current = lastId;
    }, [lastId, lastQuestion]);

    const renderMessage = ({ item }) =>
        item.role === "user" ? (
            <QuestionBubble text={item.text} />
        ) : (
            <AnswerBubble answer={item} onAsk={onAsk} />
        );

    return (
        <FlashList
            ref={list}
            data={shown}
            keyExtractor={message => message.id}
            getItemType={message => message.role}
            renderItem={renderMessage}
            ListHeaderComponent={header}
            ListFooterComponent={isAwaiting ? <AwaitedAnswer /> : null}
            maintainVisibleContentPosition={FROM_THE_BOTTOM}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
};

export default MessageList;

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
