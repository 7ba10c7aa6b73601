import { moneyText } from "@tagworth/rules/money";
import { relabelEdits } from "@tagworth/rules/records/relabel";
import { countText } from "@tagworth/rules/text";
import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";
import Button from "../../Components/Button";
import ErrorNotice from "../../Components/ErrorNotice";
import Sheet from "../../Components/Sheet";
import Text from "../../Components/Text";
import { useSync, useToast } from "../../Config/contexts";

const EXAMPLE_CENTS = 60_00;

/** "12 items and 1 goal", the most numerous first. */
export const countsText = counts =>
    [...counts]
        .sort((a, b) => b.count - a.count)
        .map(({ count, noun }) => countText(count, noun))
        .join(", ")
        .replace(/, (?!.*, )/, " and ");

/** Offers to say that what was recorded in the currency `from` was in `to` all along. */
const RelabelSheet = ({ visible, from, to, counts, onClose }) => {
    const { save, store } = useSync();
    const toast = useToast();
    const relabel = useMutation({
        mutationFn: () =>
            save(relabelEdits(store.getState().records, from, to)),
        onSuccess() {
            toast(`Your records are now in ${to}.`);
            onClose();
        },
    });

    const footer = (
        <>
            <ErrorNotice error={relabel.error} />
            <Button
                label={`Yes, they were in ${to}`}
                busy={relabel.isPending}
                onPress={() => relabel.mutate()}
            />
            <Button
                label={`No, keep them in ${from}`}
                variant="outline"
                onPress={onClose}
            />
        </>
    );

    return (
        <Sheet
            visible={visible}
            title={`In ${to} all along?`}
            footer={footer}
            onClose={onClose}
        >
            <Text>
                {counts
                    ? `You have ${countsText(counts)} in ${from}.`
                    : `Your fees and targets are in ${from}.`}
            </Text>
            <View>
                <Text variant="strong">If you meant {to}</Text>
                <Text color="muted">
                    Only the label changes: {moneyText(EXAMPLE_CENTS, from)}{" "}
                    becomes {moneyText(EXAMPLE_CENTS, to)}. Past scans keep the
                    currency of the sales they found.
                </Text>
            </View>
            <View>
                <Text variant="strong">If they really are {from}</Text>
                <Text color="muted">
                    They stay out of your {to} totals. Set your shipping, fixed
                    fees and minimum profit again in {to}.
                </Text>
            </View>
        </Sheet>
    );
};

export default RelabelSheet;
