import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import writeFileAtomic from "write-file-atomic";
import { embeddingFrom, meanOf } from "../embeddings.js";

/** The mean embedding of each label's phrases. Some hundreds take a minute, so each is kept in `folder`. */
export async function cachedLabelEmbeddings(
    labels,
    { folder, embedText, log, signal },
) {
    const fileOf = phrases => join(folder, hash("sha256", phrases.join("\n")));
    const missing = labels.filter(phrases => !existsSync(fileOf(phrases)));
    if (missing.length > 0)
        log.info(`Embedding ${missing.length} labels. This happens once.`);

    for (const phrases of missing) {
        signal?.throwIfAborted();
        const mean = meanOf(await Promise.all(phrases.map(embedText)));
        await writeFileAtomic(fileOf(phrases), Buffer.from(mean.buffer));
    }
    return Promise.all(
        labels.map(phrases => readFile(fileOf(phrases)).then(embeddingFrom)),
    );
}
