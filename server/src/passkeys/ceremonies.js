import {
    generateAuthenticationOptions,
    generateRegistrationOptions,
    verifyAuthenticationResponse,
    verifyRegistrationResponse,
} from "@simplewebauthn/server";
import { Refusal } from "../core/refusal.js";
import {
    CHALLENGE_LIFE_MS,
    redeemChallenge,
    saveChallenge,
} from "./challenges.js";
import { addNamedPasskey } from "./names.js";
import { relyingParty } from "./relyingParty.js";
import { findByCredential, listPasskeys, recordUse } from "./store.js";

const MAX_PASSKEYS = 20;

export async function registrationOptions({ db, clock, settings }, user) {
    const existing = await listPasskeys(db, user.id);
    if (existing.length >= MAX_PASSKEYS) {
        throw new Refusal(
            409,
            "too_many_passkeys",
            `An account can have up to ${MAX_PASSKEYS} passkeys. Remove one first.`,
        );
    }

    const options = await generateRegistrationOptions({
        rpName: "Tagworth",
        rpID: relyingParty(settings).id,
        userID: Buffer.from(user.id),
        userName: user.email,
        userDisplayName: user.email,
        timeout: CHALLENGE_LIFE_MS,
        excludeCredentials: existing.map(passkey => ({
            id: passkey.credentialId,
        })),
        authenticatorSelection: {
            residentKey: "required",
            userVerification: "required",
        },
    });
    await saveChallenge(db, options.challenge, user.id, clock.now());
    return options;
}

export async function register(services, user, response, phoneName) {
    const { registrationInfo } = await verified(
        verifyRegistrationResponse({
            response,
            ...expectations(services, user.id),
        }),
    );
    const passkey = await addNamedPasskey(
        services.db,
        user.id,
        registrationInfo.credential,
        phoneName,
        services.clock.now(),
    );
    if (!passkey)
        throw new Refusal(
            409,
            "passkey_exists",
            "That passkey is already in use.",
        );
    return passkey;
}

export async function assertionOptions({ db, clock, settings }) {
    const options = await generateAuthenticationOptions({
        rpID: relyingParty(settings).id,
        timeout: CHALLENGE_LIFE_MS,
        userVerification: "required",
    });
    await saveChallenge(db, options.challenge, null, clock.now());
    return options;
}

/** Gives the email of the account whose passkey made the response, or refuses. */
export async function provenEmail(services, response) {
    const { db, clock } = services;
    const passkey = await findByCredential(db, response.id);
    if (!passkey) {
        throw new Refusal(
            400,
            "unknown_passkey",
            "That passkey no longer belongs to an account. Sign in with your email.",
        );
    }

    const credential = {
        id: passkey.credentialId,
        publicKey: passkey.publicKey,
        counter: passkey.counter,
    };
    const { authenticationInfo } = await verified(
        verifyAuthenticationResponse({
            response,
            credential,
            ...expectations(services, null),
        }),
    );
    await recordUse(
        db,
        passkey.credentialId,
        authenticationInfo.newCounter,
        clock.now(),
    );
    return passkey.email;
}

function expectations({ db, clock, settings }, userId) {
    const { id, origins } = relyingParty(settings);
    return {
        expectedRPID: id,
        expectedOrigin: origins,
        expectedChallenge: challenge =>
            redeemChallenge(db, challenge, userId, clock.now()),
        requireUserVerification: true,
    };
}

// The library throws plain errors for most bad responses, and answers "not verified" for the rest.
async function verified(verification) {
    const result = await verification.catch(() => null);
    if (!result?.verified)
        throw new Refusal(
            400,
            "passkey_refused",
            "We couldn't verify that passkey. Try again.",
        );
    return result;
}
