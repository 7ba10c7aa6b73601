import { CODE_MINUTES } from "@tagworth/rules/account";
import nodemailer from "nodemailer";

// Short enough that the user reads our message before the app gives up on the request.
const TIMEOUT_MS = 8000;

// RFC 3463's codes for a bad mailbox, domain or syntax, a moved mailbox, and RFC 7505's for a
// domain that takes no mail. A bare 550 is not enough: it also answers a refused relay or sender.
const BAD_RECIPIENT = /\b5\.1\.(1|2|3|6|10)\b/;

/** Whether a failure to send was the fault of the user's address, and not of our mail server. */
export function isBadAddress({ command, response }) {
    return command === "RCPT TO" && BAD_RECIPIENT.test(response);
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }) {
    const transport = nodemailer.createTransport({
        url: SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
    });

    return {
        sendSignInCode: (email, code) =>
            transport.sendMail({
                from: MAIL_FROM,
                to: { name: "", address: email },
                subject: `${code} is your Tagworth code`,
                text: [
                    `Enter ${code} in Tagworth to sign in.`,
                    `The code works once, for ${CODE_MINUTES} minutes.`,
                    "If you didn't ask for it, you can ignore this email.",
                ].join("\n\n"),
            }),
    };
}
