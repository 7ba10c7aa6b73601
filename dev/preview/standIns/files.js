function chooseFile(accept) {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement("input"), {
            type: "file",
            accept,
        });
        input.onchange = () => resolve(input.files[0]);
        input.oncancel = () => resolve(null);
        input.click();
    });
}

async function choosePhoto() {
    const file = await chooseFile("image/*");
    return file && URL.createObjectURL(file);
}

function download(name, contents, type) {
    const href = URL.createObjectURL(new Blob([contents], { type }));
    Object.assign(document.createElement("a"), {
        href,
        download: name,
    }).click();
}

export const gallery = { pickPhoto: choosePhoto, takePhoto: choosePhoto };

export const files = {
    async pickCsv() {
        const file = await chooseFile("");
        return file && { name: file.name, size: file.size, part: file };
    },

    shareCsv: async ({ name, text }) => download(name, text, "text/csv"),
    sharePdf: async ({ name, bytes }) =>
        download(name, bytes, "application/pdf"),

    async shareDownload({ name, type, url, headers }) {
        const response = await fetch(url, { headers });
        if (!response.ok)
            throw new Error("Couldn't share the file. Try again.");
        download(name, await response.blob(), type);
    },
};
