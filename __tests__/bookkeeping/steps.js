import { randomUUID } from "node:crypto";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { TODAY } from "../analytics/steps";
import { openApp } from "../support/app";

/** The drawer's rows stay hidden under Jest. */
export const chooseFromDrawer = title =>
    userEvent.press(screen.getByText(title, { includeHiddenElements: true }));

export async function openFromDrawer(user, title) {
    const phone = await openApp(user);
    await screen.findByLabelText(/^Profit: /);
    await chooseFromDrawer(title);
    return phone;
}

export const spend = (user, fields) =>
    user.put(`/expenses/${randomUUID()}`, {
        date: TODAY,
        category: "supplies",
        ...fields,
    });

/** Waits until the server's records of a kind, such as "expenses", match these. */
export const expectRecords = (user, kind, records) =>
    waitFor(async () =>
        expect((await user.get(`/${kind}`))[kind]).toMatchObject(records),
    );
