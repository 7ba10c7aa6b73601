import { fork } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import pg from "pg";
import { until } from "../scans/helpers.js";
import { apiClient } from "../support/client.js";

export const API_SETTINGS = {
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://tagworth.example",
    CODE_SECRET: "a secret that only the tests use",
    SMTP_URL: "smtp://mail.tagworth.example",
    MAIL_FROM: "codes@tagworth.example",
    OPERATOR_NAME: "Tagworth",
    SUPPORT_EMAIL: "support@tagworth.example",
};

function startProcess(t, script, args, options) {
    const child = fork(new URL(script, import.meta.url), args, options);
    const exitCode = once(child, "exit").then(([code]) => code);
    function signal(name) {
        child.kill(name);
        return exitCode;
    }
    t.after(() => signal("SIGKILL"));

    /** Waits for an event whose text matches, and fails if the process ends first. */
    function hear(emitter, event, pattern) {
        return new Promise((resolve, reject) => {
            emitter.on(
                event,
                text => pattern.test(text) && resolve(text.match(pattern)),
            );
            exitCode.then(code =>
                reject(new Error(`${script} ended with code ${code}`)),
            );
        });
    }
    return { child, signal, hear };
}

/** The production API on `server`'s database, until the test ends. `signal` gives the exit code. */
export async function startApiProcess(t, server) {
    const { child, signal, hear } = startProcess(t, "../../bin/api.js", [], {
        env: { ...API_SETTINGS, DATABASE_URL: server.settings.DATABASE_URL },
        stdio: ["ignore", "pipe", "inherit", "ipc"],
    });
    const logLines = createInterface(child.stdout);
    const logs = pattern => hear(logLines, "line", pattern);
    const [, url] = await logs(/listening at (http:[^"]+)/);
    return { signal, logs, as: user => apiClient(url, user.token) };
}

/** A worker on `server`'s database. With `hold`, it stays in mid-scan until `release()`. */
export async function startWorkerProcess(t, server, { hold = false } = {}) {
    const { child, signal, hear } = startProcess(
        t,
        "./workerProcess.js",
        hold ? ["--hold"] : [],
        {
            env: { DATABASE_URL: server.settings.DATABASE_URL },
        },
    );
    await hear(child, "message", /ready/);
    return {
        signal,
        startsRecognising: () => hear(child, "message", /recognising/),
        release: () => child.send("go on"),
    };
}

/** Ends every other connection to `server`'s own scratch database, and waits until they are gone. */
export async function cutConnections({ settings }) {
    const client = new pg.Client(settings.DATABASE_URL);
    await client.connect();
    const { rows } = await client.query(
        `select pid, pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'
           and pid <> pg_backend_pid()`,
    );
    await until(async () => {
        const left = await client.query(
            "select from pg_stat_activity where pid = any($1)",
            [rows.map(row => row.pid)],
        );
        return left.rowCount === 0;
    });
    await client.end();
}
