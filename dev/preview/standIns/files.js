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

export const gallery = { pickPhoto: choosePhoto, takePhoto: choosePhoto };

export const files = {
    async pickCsv() {
        const file = await chooseFile("");
        return file && { name: file.name, size: file.size, part: file };
    },

    async shareCsv({ name, text }) {
        const href = URL.createObjectURL(
            new Blob([text], { type: "text/csv" }),
        );
        Object.assign(document.createElement("a"), {
            href,
            download: name,
        }).click();
    },
};
