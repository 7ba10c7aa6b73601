// The part of Unicode's bidirectional algorithm that a name needs: words, numbers and brackets.
const RTL_LETTER = String.raw`[\p{L}&&[\p{scx=Hebrew}\p{scx=Arabic}]]`;
const LTR_LETTER = String.raw`[\p{L}--${RTL_LETTER}]`;
const NUMBER = String.raw`[#\p{Sc}]?\p{Nd}+(?:[.,:\/\-٫٬]\p{Nd}+)*%?`;
const GAP = String.raw`[^\p{L}\p{Nd}\p{Ps}\p{Pe}]*`;

/** From one of these letters to the last such letter or number before another direction or a bracket. */
const phraseOf = letter =>
    String.raw`${letter}(?:${GAP}(?:${letter}|\p{M}|${NUMBER}))*`;

const STARTS_RTL = new RegExp(String.raw`^\P{L}*${RTL_LETTER}`, "v");
const RTL_PHRASE = new RegExp(`(${phraseOf(RTL_LETTER)})`, "v");
const LTR_PHRASE = new RegExp(`(${phraseOf(LTR_LETTER)}|${NUMBER})`, "v");

const MIRRORED = { "(": ")", ")": "(", "[": "]", "]": "[", "«": "»", "»": "«" };

const ltrRun = text => ({ text, direction: "ltr" });
const rtlRun = text => ({
    text: [...text].map(sign => MIRRORED[sign] ?? sign).join(""),
    direction: "rtl",
});

// `split` puts what its pattern matched at the odd places.
const isMatch = place => place % 2 === 1;

const runsOfRtl = text =>
    text
        .split(LTR_PHRASE)
        .map((part, place) => (isMatch(place) ? ltrRun(part) : rtlRun(part)))
        .reverse();

const runsOfLtr = text =>
    text
        .split(RTL_PHRASE)
        .flatMap((part, place) =>
            isMatch(place) ? runsOfRtl(part) : ltrRun(part),
        );

/** A line's stretches of one direction, as `{text, direction}`, from the left of the page to its right. */
export function directionalRuns(line) {
    const runs = STARTS_RTL.test(line) ? runsOfRtl(line) : runsOfLtr(line);
    return runs.filter(run => run.text !== "");
}
