import { DeviceEventEmitter, NativeModules } from "react-native";

const native = {
    purchase: jest.fn(),
    finish: jest.fn(async () => {}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
};
NativeModules.StoreBilling = native;
const { billing } = require("../../src/Device/billing");

test("finishing tells a subscription from a pack, which Play must consume", async () => {
    await billing.finish({ id: "first", productId: "plan_yearly" });
    await billing.finish({ id: "second", productId: "credits_10" });

    expect(native.finish.mock.calls).toEqual([
        ["first", true],
        ["second", false],
    ]);
});

test.each([
    ["network", "Can't reach the store"],
    ["already_owned", "Tap Restore purchases"],
    ["failed", "The store couldn't complete this"],
])("the native failure %s is worded for the user", async (code, words) => {
    native.purchase.mockRejectedValue({ code, message: "Error 6" });
    await expect(billing.purchase("credits_10", "id")).rejects.toThrow(words);
});

test("a listener hears of late purchases until it leaves", () => {
    const listener = jest.fn();
    const leave = billing.onPurchasesChanged(listener);
    DeviceEventEmitter.emit("purchasesChanged");
    leave();
    DeviceEventEmitter.emit("purchasesChanged");

    expect(listener).toHaveBeenCalledTimes(1);
});
