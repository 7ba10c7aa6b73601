import { shelfFormSchema, shelfTotals } from "@tagworth/rules/shelf";
import { itemFieldsOf, pricedHaulEdits } from "@tagworth/rules/scannedItems";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { useForm } from "../../../Components/form/useForm";
import { useSync } from "../../../Config/contexts";
import { useAccount } from "../../../stores/account";
import { useItems } from "../../../stores/inventory";
import { phoneDate } from "../../../stores/today";
import { useJudge } from "../useJudgement";

/** The form that turns `kept` scans into a haul, with a `{ scan, judgement, cost }` row for each, and their totals. */
export function useShelfHaul(kept, onSaved) {
    const { saveTogether } = useSync();
    const { currency } = useAccount();
    const { items } = useItems();
    const judge = useJudge();
    // The ids outlast a double tap. A scan that was added from its own result gets none, and is left out.
    const [ids] = useState(() => {
        const stocked = new Set(items.map(item => item.scanId));
        const unstocked = kept.filter(({ id }) => !stocked.has(id));
        return {
            haul: newId(),
            items: new Map(unstocked.map(({ id }) => [id, newId()])),
        };
    });
    const scans = kept.filter(({ id }) => ids.items.has(id));
    // A scan from before a change of currency has no amounts that fit this haul.
    const fits = scan => scan.currency === currency;

    const rowsOf = ({ costs }) =>
        scans.map(scan => ({
            scan,
            judgement: fits(scan) ? judge(scan) : null,
            cost: costs[scan.id],
        }));
    const itemOf = ({ scan, judgement, cost }) => ({
        ...itemFieldsOf(scan, judgement),
        ...(!fits(scan) && { listPrice: null }),
        id: ids.items.get(scan.id),
        cost,
    });

    const form = useForm({
        initialValues: {
            source: "",
            costs: Object.fromEntries(
                scans.map(scan => [
                    scan.id,
                    fits(scan) ? scan.askingPrice : null,
                ]),
            ),
        },
        schema: shelfFormSchema(scans.map(({ id }) => id)),
        enableReinitialize: false,
        async onSubmit(values) {
            const date = phoneDate(scans.at(-1).createdAt);
            const haul = {
                id: ids.haul,
                currency,
                date,
                source: values.source,
            };
            await saveTogether(
                pricedHaulEdits(haul, rowsOf(values).map(itemOf)),
            );
            onSaved(scans.length);
        },
    });

    const rows = rowsOf(form.values);
    return {
        form,
        currency,
        rows,
        totals: shelfTotals(rows),
        stockedCount: kept.length - scans.length,
    };
}
