import { receiptsByYear } from "@tagworth/rules/receipts";
import { countText } from "@tagworth/rules/text";
import { useIsOnline } from "../../Api/connection";
import { useShareReceipts } from "../../Api/report";
import Button from "../../Components/Button";
import ErrorNotice from "../../Components/ErrorNotice";
import { useBooks } from "../../stores/books";

/** Shows only for a tax year that has receipts. */
const ShareReceiptsButton = ({ year }) => {
    const isOnline = useIsOnline();
    const sharing = useShareReceipts();
    const expenses = receiptsByYear(useBooks()).get(year);
    if (!expenses) return null;

    return (
        <>
            <ErrorNotice error={sharing.error} />
            <Button
                label={`Share ${countText(expenses.length, "receipt")}`}
                icon="paperclip"
                variant="outline"
                disabled={!isOnline}
                busy={sharing.isPending}
                onPress={() => sharing.mutate(year)}
            />
        </>
    );
};

export default ShareReceiptsButton;
