import { NativeModules, Platform } from "react-native";

// The library itself runs here. Only the native module under it is replaced.
const native = { create: jest.fn(), get: jest.fn() };
NativeModules.Passkey = native;
const { passkeys } = require("../../src/Device/passkeys");

jest.spyOn(Platform, "Version", "get").mockReturnValue("18.0");

const OPTIONS = { challenge: "Y2hhbGxlbmdl" };

test.each(["create", "get"])("%s gives the phone's answer", async prompt => {
    native[prompt].mockResolvedValue(JSON.stringify({ id: "credential" }));

    expect(await passkeys[prompt](OPTIONS)).toEqual({ id: "credential" });
});

test.each(["create", "get"])("cancelling %s gives null", async prompt => {
    native[prompt].mockRejectedValue({ code: "UserCancelled" });

    expect(await passkeys[prompt](OPTIONS)).toBeNull();
});

test("a phone with no passkey is told to use an email code", async () => {
    native.get.mockRejectedValue({ code: "NoCredentials" });

    await expect(passkeys.get(OPTIONS)).rejects.toThrow(
        "no Tagworth passkey. Sign in with an email code",
    );
});

test("a second passkey on one phone is explained", async () => {
    native.create.mockRejectedValue({ code: "CredentialAlreadyExists" });

    await expect(passkeys.create(OPTIONS)).rejects.toThrow(
        "already has a passkey",
    );
});

test("any other passkey failure is put in plain words", async () => {
    native.get.mockRejectedValue({
        code: "RequestFailed",
        message: "RP ID cannot be validated.",
    });

    await expect(passkeys.get(OPTIONS)).rejects.toThrow(
        "The passkey didn't work",
    );
});
