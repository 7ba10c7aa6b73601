/** What the store knows of `words`: how many titles hold each, and so how much each one says. */
export async function vocabularyOf(db, words) {
    const { titleCount, counts } = await db.row(
        `select title_count,
                (select json_agg(json_build_array(word, title_count))
                 from comp_words where word = any($1)) as counts
         from comp_totals`,
        [words],
    );
    const countByWord = new Map(counts);
    const countOf = word => countByWord.get(word) ?? 0;
    return {
        titleCount,
        countOf,
        rarityOf: word => Math.log(1 + (titleCount + 1) / (countOf(word) + 1)),
    };
}
