import { fork } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const API_SETTINGS = {
    HOST: "127.0.0.1",
    PORT: "0",
    PUBLIC_URL: "https://tagworth.example",
    CODE_SECRET: "a secret that only the tests use",
    SMTP_URL: "smtp://mail.tagworth.example",
    MAIL_FROM: "codes@tagworth.example",
    OPERATOR_NAME: "Tagworth",
    SUPPORT_EMAIL: "support@tagworth.example",
};

/** Runs a script as a process of its own. `signal(name)` sends it one and gives its exit code. */
export function startProcess(scriptUrl, env, args = []) {
    const child = fork(scriptUrl, args, { env, silent: true });
    const logLines = createInterface(child.stdout);
    const exitCode = once(child, "close").then(([code]) => code);
    let errors = "";
    child.stderr.on("data", text => (errors += text)).pipe(process.stderr);

    /** Waits for an event whose text matches, and fails if the process ends first. */
    function hear(emitter, event, pattern) {
        return new Promise((resolve, reject) => {
            emitter.on(
                event,
                text => pattern.test(text) && resolve(text.match(pattern)),
            );
            exitCode.then(code =>
                reject(
                    new Error(
                        `${scriptUrl} ended with code ${code}. ${errors}`,
                    ),
                ),
            );
        });
    }

    return {
        child,
        logs: pattern => hear(logLines, "line", pattern),
        sends: pattern => hear(child, "message", pattern),
        signal(name) {
            child.kill(name);
            return exitCode;
        },
    };
}

/** The production API, once it listens at `url`. */
export async function startProductionApi(
    DATABASE_URL,
    script = new URL("../../bin/api.js", import.meta.url),
) {
    const api = startProcess(script, {
        ...API_SETTINGS,
        DATABASE_URL,
    });
    const [, url] = await api.logs(/listening at (http:[^"]+)/);
    return { ...api, url };
}
