import { dayText } from "@tagworth/rules/dates";
import { historyOf } from "@tagworth/rules/itemHistory";
import { lineProfit } from "@tagworth/rules/ledger";
import { listedPlatformIds } from "@tagworth/rules/listings";
import { moneyText } from "@tagworth/rules/money";
import { useState } from "react";
import { View } from "react-native";
import Card from "../../../Components/Card";
import { factsText, unbroken } from "../../../Components/wording";
import { useToday } from "../../../stores/today";
import { VERDICT_LOOKS } from "../../scan/useJudgement";
import SavedReturnSheet from "../returns/SavedReturnSheet";
import { useItemPlatforms } from "../useItemPlatforms";
import { eventWording } from "./eventWording";
import HistoryRow from "./HistoryRow";

const VerdictRow = ({ scanVerdict: { verdict, reason, maxBuy }, currency }) => (
    <HistoryRow
        {...VERDICT_LOOKS[verdict]}
        title={`The scan said ${verdict}`}
        detail={factsText([
            reason,
            maxBuy && unbroken(`Pay up to ${moneyText(maxBuy, currency)}`),
        ])}
    />
);

/** The item's life, from the verdict that it was bought on. A return opens to be corrected. */
const HistoryCard = ({ item, itemReturns }) => {
    const today = useToday();
    const { nameOf } = useItemPlatforms();
    const [sheet, setSheet] = useState(null);
    const events = historyOf(item, itemReturns);
    const lastListing = events.filter(({ type }) => type === "listed").at(-1);

    // The sheet keeps the records as they were when it opened, since undoing deletes its return.
    const open = ({ returnId }) =>
        setSheet({
            item,
            itemReturns,
            saleReturn: itemReturns.find(({ id }) => id === returnId),
            visible: true,
        });

    function renderEvent(event, place) {
        const { type, date, line } = event;
        const platformIds =
            event === lastListing
                ? listedPlatformIds(item)
                : [line?.platformId];
        const { fact, ...look } = eventWording(
            event,
            item,
            platformIds.map(nameOf),
        );
        return (
            <HistoryRow
                key={place}
                {...look}
                detail={factsText([date && dayText(date, today), fact])}
                // With no return, the one sale's profit is the item's, which is shown above.
                profit={
                    line && itemReturns.length > 0
                        ? lineProfit(line)
                        : undefined
                }
                currency={item.currency}
                isLast={place === events.length - 1}
                onPress={type === "returned" ? () => open(line) : undefined}
            />
        );
    }

    return (
        <Card title="History">
            <View>
                {item.scanVerdict && (
                    <VerdictRow
                        scanVerdict={item.scanVerdict}
                        currency={item.currency}
                    />
                )}
                {events.map(renderEvent)}
            </View>
            {sheet && (
                <SavedReturnSheet
                    {...sheet}
                    onClose={() => setSheet({ ...sheet, visible: false })}
                    onHidden={() => setSheet(null)}
                />
            )}
        </Card>
    );
};

export default HistoryCard;
