import { NativeModules } from "react-native";

// The library itself runs here. Only the native module under it is replaced.
const native = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = native;
const { keychain } = require("../../src/Device/keychain");

beforeEach(() => {
    const entries = new Map();
    native.getGenericPasswordForOptions.mockImplementation(
        async ({ service }) => entries.get(service) ?? false,
    );
    native.setGenericPasswordForOptions.mockImplementation(
        async ({ service }, username, password) =>
            entries.set(service, { username, password }),
    );
    native.resetGenericPasswordForOptions.mockImplementation(
        async ({ service }) => entries.delete(service),
    );
});

test("a saved token is read back", async () => {
    await keychain.save("token");

    expect(await keychain.read()).toBe("token");
});

test("a cleared keychain reads as null", async () => {
    await keychain.save("token");
    await keychain.clear();

    expect(await keychain.read()).toBeNull();
});

test("a keychain that refuses the token fails in plain words", async () => {
    native.setGenericPasswordForOptions.mockRejectedValue(new Error("-34018"));

    await expect(keychain.save("token")).rejects.toThrow(
        "Couldn't save your sign-in",
    );
});
