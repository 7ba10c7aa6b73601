import {
    DAILY_LIMIT_MESSAGE,
    SUGGESTED_QUESTIONS,
} from "@tagworth/rules/assistant";
import { countText } from "@tagworth/rules/text";
import { useState } from "react";
import {
    AccessibilityInfo,
    Keyboard,
    ScrollView,
    StyleSheet,
} from "react-native";
import { v4 as newId } from "uuid";
import { useAsk, useChat } from "../../Api/assistant";
import { useIsOnline } from "../../Api/connection";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import LeaveGuard from "../../Components/LeaveGuard";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import OfflineNotice from "../../Components/OfflineNotice";
import Pills from "../../Components/Pills";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import { useWaitingEditCount } from "../../stores/records";
import MessageList from "./MessageList";
import QuestionBox from "./QuestionBox";

const FEW_QUESTIONS_LEFT = 5;
const SUGGESTIONS = SUGGESTED_QUESTIONS.map(question => ({
    value: question,
    label: question,
}));

const AssistantScreen = () => {
    const chat = useChat();
    const ask = useAsk();
    const isOnline = useIsOnline();
    const waitingEdits = useWaitingEditCount();
    const [draft, setDraft] = useState("");

    if (!chat.data) {
        return (
            <Screen title="Assistant">
                <NotLoaded error={chat.error} onRetry={chat.refetch} />
            </Screen>
        );
    }
    const { messages, questionsLeft } = chat.data;
    const canAsk = isOnline && questionsLeft > 0;

    function send(question) {
        if (ask.isPending) return;
        const isRetry = ask.isError && ask.variables.question === question;
        Keyboard.dismiss();
        setDraft(typed => (typed === question ? "" : typed));
        ask.mutate(isRetry ? ask.variables : { id: newId(), question }, {
            onSuccess: answer =>
                AccessibilityInfo.announceForAccessibility(answer.text),
            onError: () => setDraft(typed => typed || question),
        });
    }

    function lineAboveField() {
        if (questionsLeft === 0)
            return <Notice tone="caution" message={DAILY_LIMIT_MESSAGE} />;
        if (!isOnline)
            return <OfflineNotice message="Asking needs a signal." />;
        if (ask.isError) {
            return (
                <Notice
                    tone="loss"
                    message={ask.error.message}
                    action={{
                        label: "Try again",
                        onPress: () => send(ask.variables.question),
                    }}
                />
            );
        }
        return (
            <Pills
                label="Suggested questions"
                options={SUGGESTIONS}
                onSelect={send}
            />
        );
    }

    const footer = (
        <>
            {lineAboveField()}
            <QuestionBox
                value={draft}
                onChange={setDraft}
                canSend={canAsk && !ask.isPending}
                onSend={() => send(draft)}
            />
            {isOnline && waitingEdits > 0 && (
                <Text variant="caption" color="caution">
                    Answers leave out {countText(waitingEdits, "change")} still
                    waiting to sync.
                </Text>
            )}
            {questionsLeft > 0 && questionsLeft <= FEW_QUESTIONS_LEFT && (
                <Text variant="caption" color="muted">
                    {countText(questionsLeft, "question")} left today
                </Text>
            )}
        </>
    );
    const earlier = chat.hasNextPage ? (
        <Button
            variant="link"
            label={
                chat.isFetchNextPageError
                    ? "Couldn't load earlier messages. Try again"
                    : "Show earlier messages"
            }
            busy={chat.isFetchingNextPage}
            onPress={() => chat.fetchNextPage()}
        />
    ) : null;

    return (
        <Screen title="Assistant" scrolls={false} footer={footer}>
            {messages.length > 0 || ask.isPending ? (
                <MessageList
                    messages={messages}
                    awaited={ask.isPending ? ask.variables : null}
                    header={earlier}
                    onAsk={canAsk ? send : null}
                />
            ) : (
                <ScrollView contentContainerStyle={styles.empty}>
                    <EmptyState
                        icon="message-circle"
                        title="Ask in your own words"
                        message="Answers come from your own items, sales and goals, and show the figures they use. They aren't financial advice."
                    />
                </ScrollView>
            )}
            <LeaveGuard
                when={draft.trim() !== ""}
                message="Your question hasn't been sent."
            />
        </Screen>
    );
};

export default AssistantScreen;

const styles = StyleSheet.create({
    empty: { flexGrow: 1 },
});
