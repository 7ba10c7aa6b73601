import { randomUUID } from "node:crypto";
import Fastify from "fastify";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";

const PACKAGE_NAME = "com.tagworth.app";
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const CLIENT_EMAIL = "billing@tagworth.example";

/** Google's sign-in and the Play Developer API calls that we use, on this machine. */
export async function startPlayServer(now) {
    const keys = await generateKeyPair("RS256", { extractable: true });
    const accessExpiries = new Map();
    const play = {
        /** Play's answer for each purchase token. A number is an error's status, and `{ error }` a whole error. */
        packs: new Map(),
        plans: new Map(),
        voidedTokens: [],
        acknowledgementError: null,
        signIns: 0,
    };

    const app = Fastify();
    app.addContentTypeParser(
        "application/x-www-form-urlencoded",
        { parseAs: "string" },
        async (request, body) => Object.fromEntries(new URLSearchParams(body)),
    );

    async function isOurServiceAccount({ grant_type: grant, assertion }) {
        const { payload } = await jwtVerify(assertion, keys.publicKey, {
            issuer: CLIENT_EMAIL,
            audience: `${url}/token`,
            currentDate: now(),
        });
        return (
            grant === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
            payload.scope === "https://www.googleapis.com/auth/androidpublisher"
        );
    }

    app.post("/token", async ({ body }, reply) => {
        if (!(await isOurServiceAccount(body).catch(() => false)))
            return reply.code(400).send({
                error: "invalid_grant",
                error_description: "Invalid JWT Signature.",
            });
        const token = randomUUID();
        accessExpiries.set(`Bearer ${token}`, now().getTime() + 3600_000);
        play.signIns += 1;
        return { access_token: token, expires_in: 3600, token_type: "Bearer" };
    });

    const serve = (path, answerTo, method = "get") =>
        app[method](PURCHASES + path, async (request, reply) => {
            const isSignedIn =
                accessExpiries.get(request.headers.authorization) > now();
            const answer = isSignedIn ? (answerTo(request) ?? 400) : 401;
            const body =
                typeof answer === "number"
                    ? { error: { code: answer } }
                    : answer;
            return reply.code(body.error?.code ?? 200).send(body);
        });

    serve("/products/credits_10/tokens/:token", ({ params }) =>
        play.packs.get(params.token),
    );
    serve("/subscriptionsv2/tokens/:token", ({ params }) =>
        play.plans.get(params.token),
    );

    const acknowledgeIn =
        (purchases, acknowledgementState) =>
        ({ params }) => {
            const [token, verb] = params.call.split(":");
            if (verb !== "acknowledge") return 404;
            if (play.acknowledgementError) return play.acknowledgementError;
            Object.assign(purchases.get(token), { acknowledgementState });
            return {};
        };
    serve(
        "/products/credits_10/tokens/:call",
        acknowledgeIn(play.packs, 1),
        "post",
    );
    serve(
        "/subscriptions/plan_monthly/tokens/:call",
        acknowledgeIn(play.plans, "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"),
        "post",
    );

    // One to a page, so that any two refunds need paging.
    serve("/voidedpurchases", ({ query }) => {
        const tokens = play.voidedTokens.filter(
            token => query.type === "1" || !play.plans.has(token),
        );
        const page = Number(query.token ?? 0);
        if (!tokens[page]) return {};
        return {
            voidedPurchases: [{ purchaseToken: tokens[page] }],
            tokenPagination: { nextPageToken: String(page + 1) },
        };
    });

    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    return Object.assign(play, {
        stop: () => app.close(),
        connection: {
            apiUrl: url,
            packageName: PACKAGE_NAME,
            serviceAccount: {
                client_email: CLIENT_EMAIL,
                private_key: await exportPKCS8(keys.privateKey),
                token_uri: `${url}/token`,
            },
        },
    });
}
