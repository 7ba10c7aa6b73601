import { EXPENSES } from "@tagworth/rules/expenses";
import { HAULS } from "@tagworth/rules/hauls";
import { ITEMS } from "@tagworth/rules/items";
import { noticeRows } from "../../src/Screens/notices/noticeText";

test.each([
    ["Supplies", EXPENSES, { category: "supplies" }],
    ["Donated", ITEMS, { removalReason: "donated" }],
    ["Listed", ITEMS, { status: "listed" }],
    ["By value", HAULS, { split: "value" }],
])("a notice calls a choice %s, as its form does", (name, kind, setAside) => {
    const [row] = noticeRows(
        { setAside },
        { kind, snapshot: setAside },
        { returns: [] },
    );
    expect(row.setAside).toBe(name);
});
