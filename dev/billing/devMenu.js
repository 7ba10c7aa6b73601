import { DevSettings } from "react-native";
import { OUTCOMES } from "./index.js";

/** Lets a developer steer the fake store from React Native's Dev Menu. */
export function addToDevMenu(billing) {
    for (const outcome of OUTCOMES) {
        DevSettings.addMenuItem(`Purchases: ${outcome}`, () =>
            billing.setOutcome(outcome),
        );
    }
    DevSettings.addMenuItem(
        "Approve pending purchases",
        billing.approvePending,
    );
}
