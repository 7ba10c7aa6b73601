/** Every part of the server is handed a clock, so that tests can cross a midnight or a month. */
export const systemClock = { now: () => new Date() };

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function shifted(instant, milliseconds) {
    return new Date(instant.getTime() + milliseconds);
}
