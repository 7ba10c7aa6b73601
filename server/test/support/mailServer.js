import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/**
 * A real SMTP server on this machine that keeps what it receives in `messages`. It answers 550 to
 * a recipient in `refusals`, with the text given there.
 */
export async function startMailServer(port = 0) {
    const messages = [];
    const refusals = new Map();
    const smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        onRcptTo({ address }, session, done) {
            done(
                refusals.has(address) ? new Error(refusals.get(address)) : null,
            );
        },
        async onData(stream, session, done) {
            messages.push({
                to: session.envelope.rcptTo.map(recipient => recipient.address),
                text: await text(stream),
            });
            done();
        },
    });
    const listener = smtp.listen(port, "127.0.0.1");
    await once(listener, "listening");

    const boundPort = listener.address().port;
    return {
        messages,
        refusals,
        port: boundPort,
        url: `smtp://127.0.0.1:${boundPort}`,
        stop: () => new Promise(resolve => smtp.close(resolve)),
    };
}
