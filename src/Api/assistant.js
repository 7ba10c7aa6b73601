import {
    useInfiniteQuery,
    useMutation,
    useQueryClient,
} from "@tanstack/react-query";
import { useAccountScope, useSync } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";

const CHAT_KEY = ["chat"];

// Pages come newest first, and the messages in each oldest first.
const joinPages = ({ pages }) => ({
    messages: [...pages].reverse().flatMap(page => page.messages),
    questionsLeft: pages[0].questionsLeft,
});

/** The chat as `{messages, questionsLeft}`. Its next page holds earlier messages. */
export function useChat() {
    const { api } = useAccountScope();
    return useInfiniteQuery({
        queryKey: CHAT_KEY,
        queryFn: ({ pageParam }) =>
            api.get(endpoints.chat, { params: { before: pageParam } }),
        initialPageParam: null,
        getNextPageParam: page => page.next,
        select: joinPages,
    });
}

/** Sends `{id, question}`, and adds it to the chat with its answer. */
export function useAsk() {
    const { api } = useAccountScope();
    const { sync } = useSync();
    const queryClient = useQueryClient();

    async function addToChat({ messages, questionsLeft }) {
        await queryClient.cancelQueries({ queryKey: CHAT_KEY });
        queryClient.setQueryData(CHAT_KEY, chat => {
            if (!chat) return chat;
            const [newest, ...earlier] = chat.pages;
            const others = newest.messages.filter(
                ({ id }) => !messages.some(message => message.id === id),
            );
            return {
                ...chat,
                pages: [
                    {
                        ...newest,
                        messages: [...others, ...messages],
                        questionsLeft,
                    },
                    ...earlier,
                ],
            };
        });
    }

    return useMutation({
        async mutationFn(question) {
            // The server answers, so it must first have what was just edited on this phone.
            await sync();
            return api.post(endpoints.assistant, question);
        },
        onSuccess: addToChat,
        onError: error =>
            error.code === "daily_limit" &&
            addToChat({ messages: [], questionsLeft: 0 }),
    });
}
