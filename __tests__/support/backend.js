// Sets the scene on the server. These calls go round the phone, so they work while it is offline.
import { randomUUID } from "node:crypto";
import { phoneTimeZone } from "../../src/Api/account";
import { wiredFetch } from "./signal";

async function call(method, url, body, headers) {
    const response = await wiredFetch(url, {
        method,
        body: body && JSON.stringify(body),
        headers: {
            ...headers,
            ...(body && { "content-type": "application/json" }),
        },
    });
    const text = await response.text();
    if (!response.ok)
        throw new Error(`${method} ${url} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
}

const control = (path, body) =>
    call("POST", process.env.TEST_CONTROL_URL + path, body);

export const newEmail = () => `${randomUUID()}@example.com`;
export const codeMailedTo = async email =>
    (await control("/code", { email })).code;
export const sql = (text, values) => control("/sql", { text, values });
export const addMarketSales = sales => control("/sales", sales);

/** An account with a session. Its `get`, `post` and so on give the answer's body, or throw. */
export async function newUser(email = newEmail()) {
    const session = await control("/session", {
        email,
        timeZone: phoneTimeZone(),
    });
    const send = method => (path, body) =>
        call(method, process.env.TEST_API_URL + path, body, {
            authorization: `Bearer ${session.token}`,
        });

    return {
        id: session.account.id,
        email,
        session,
        get: send("GET"),
        post: send("POST"),
        put: send("PUT"),
        patch: send("PATCH"),
        delete: send("DELETE"),
    };
}
