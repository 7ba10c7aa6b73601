// A game system's name is on its console and on every game for it, and sellers often say neither word.
import { listedBrand, termOf } from "./lexicon.js";

export const GAME = termOf("video game");
export const CONSOLE = termOf("game console");

export const isGameSystem = ({ term }) =>
    Boolean(listedBrand(term)?.isGameSystem);

/** "System", "500GB" or "Digital Edition". */
function describesHardware({ role, term }, at, tokens) {
    const isDriveOption =
        ["disc", "digital"].includes(term) &&
        ["version", "edition"].includes(tokens[at + 1]?.term);
    return (
        term === "system" ||
        isDriveOption ||
        (role === "measure" && term.endsWith("gb"))
    );
}

/** A "console controller" is a controller, but a "500GB console controller headset" is a console. */
export function isSurelyConsole(tokens) {
    return (
        tokens.some(({ term }) => term === CONSOLE) &&
        tokens.some(describesHardware)
    );
}

/** A system by itself is its console, and beside a title of its own it is a game. Null if it could be either. */
export function kindBesideGameSystem(tokens) {
    const system = tokens.find(isGameSystem);
    if (!system || tokens.some(({ role }) => role === "part")) return null;
    if (tokens.some(describesHardware)) return CONSOLE;

    const maker = termOf(listedBrand(system.term).maker);
    const names = tokens.filter(
        token =>
            ["name", "brand"].includes(token.role) &&
            !isGameSystem(token) &&
            token.term !== maker,
    );
    if (names.length === 0) return CONSOLE;
    return names.length > 1 || names[0].start < system.start ? GAME : null;
}
