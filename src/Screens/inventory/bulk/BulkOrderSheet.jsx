import { whyNotAnOrder } from "@tagworth/rules/orders";
import { countText } from "@tagworth/rules/text";
import Notice from "../../../Components/Notice";
import Sheet from "../../../Components/Sheet";
import OrderSheet from "../order/OrderSheet";

const BulkOrderSheet = ({ items, onSaved, ...sheet }) => {
    const problem = whyNotAnOrder(items);
    if (problem)
        return (
            <Sheet {...sheet} title="Sell together">
                <Notice tone="caution" message={problem} />
            </Sheet>
        );

    const finish = edits =>
        onSaved(
            edits.map(({ fields }, place) => ({ item: items[place], fields })),
            `${countText(items.length, "item")} sold.`,
        );
    return <OrderSheet {...sheet} items={items} onSaved={finish} />;
};

export default BulkOrderSheet;
