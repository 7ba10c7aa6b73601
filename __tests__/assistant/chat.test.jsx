import { randomUUID } from "node:crypto";
import {
    DAILY_LIMIT_MESSAGE,
    QUESTIONS_A_DAY,
} from "@tagworth/rules/assistant";
import { screen } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";

async function sellerOfOneLamp() {
    const user = await newUser();
    await user.put(`/items/${randomUUID()}`, {
        title: "Brass lamp",
        cost: 10_00,
        purchaseDate: "2026-07-01",
        status: "sold",
        soldPrice: 40_00,
        soldDate: "2026-07-13",
    });
    return user;
}

async function openChat(user) {
    await openApp(user);
    await tap(/^Assistant/);
    await screen.findByLabelText("Your question");
}

async function ask(question) {
    await type("Your question", question);
    await tap("Send");
}

test("an answer shows the figures that it cites", async () => {
    await openChat(await sellerOfOneLamp());
    await ask("what is my profit");

    expect(
        await screen.findByText("You made $30.00 profit on 1 sale, all time."),
    ).toBeOnTheScreen();
    expect(screen.getByText("$40.00")).toBeOnTheScreen();
});

test("a suggested question is asked with one tap", async () => {
    await openChat(await newUser());
    await tap("Am I on track?");

    expect(await screen.findByText(/You have no goal in/)).toBeOnTheScreen();
});

test("an item cited in an earlier answer opens", async () => {
    const user = await sellerOfOneLamp();
    await user.post("/assistant", { question: "best flip" });
    await openChat(user);
    await tap(/^Brass lamp/);

    expect(
        await screen.findByRole("button", { name: "Edit item" }),
    ).toBeOnTheScreen();
});

test("a question that a refusal offers is asked with one tap", async () => {
    await openChat(await sellerOfOneLamp());
    await ask("median ROI");
    await tap("What's my ROI?");

    expect(await screen.findByText(/^Your ROI is 300%/)).toBeOnTheScreen();
});

test("an answer about taxes opens the report of the year that was asked about", async () => {
    const user = await sellerOfOneLamp();
    await user.put(`/items/${randomUUID()}`, {
        title: "Oak stool",
        cost: 4_00,
        purchaseDate: "2024-03-01",
    });
    await openChat(user);
    await ask("my tax numbers for 2024");
    await tap("Open the 2024 report");

    expect(await screen.findByText("2024")).toBeOnTheScreen();
});

test("the limit message shows when another phone has used up the day's questions", async () => {
    const user = await newUser();
    await openChat(user);
    for (let asked = 0; asked < QUESTIONS_A_DAY; asked++)
        await user.post("/assistant", { question: "profit" });
    await ask("one more");

    expect(await screen.findByText(DAILY_LIMIT_MESSAGE)).toBeOnTheScreen();
});

test("a question that could not be sent can be tried again", async () => {
    await openChat(await sellerOfOneLamp());
    const brokenFetch = jest
        .spyOn(global, "fetch")
        .mockRejectedValue(new TypeError("fetch failed"));
    await ask("what is my profit");
    await screen.findByText(/Can't reach Tagworth/);
    brokenFetch.mockRestore();
    await tap("Try again");

    expect(await screen.findByText(/profit on 1 sale/)).toBeOnTheScreen();
});

test("offline, a typed question is kept but cannot be sent", async () => {
    await openChat(await newUser());
    await type("Your question", "profit");
    goOffline();

    expect(await screen.findByText(/Asking needs a signal/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(screen.getByDisplayValue("profit")).toBeOnTheScreen();
});
