import ImageResizer from "@bam.tech/react-native-image-resizer";
import { photoFolder } from "../../src/Device/photoFolder";
import { CachesDirectoryPath, textAt, unlink, writeFile } from "./phoneDisk";

jest.mock("@dr.pogodin/react-native-fs", () => require("./phoneDisk"));
jest.mock("@bam.tech/react-native-image-resizer", () => ({
    createResizedImage: jest.fn(),
}));

ImageResizer.createResizedImage.mockImplementation(async uri => {
    const path = `${CachesDirectoryPath}/resized.jpg`;
    await writeFile(path, `shrunk ${uri}`);
    return { path };
});

const photos = photoFolder("account");

test("a kept photo is the shrunk one, and outlasts the cache", async () => {
    await photos.keep("one", "file:///lamp.heic");
    await unlink(CachesDirectoryPath);

    expect(textAt(await photos.uriOf("one"))).toBe("shrunk file:///lamp.heic");
});

test("keeping under the same id replaces the photo", async () => {
    await photos.keep("one", "file:///lamp.jpg");
    await photos.keep("one", "file:///vase.jpg");

    expect(textAt(await photos.uriOf("one"))).toBe("shrunk file:///vase.jpg");
});

test("an upload part has the name and type that Android needs", async () => {
    await photos.keep("one", "file:///lamp.jpg");

    expect(await photos.uploadPart("one")).toEqual({
        uri: await photos.uriOf("one"),
        name: "one.jpg",
        type: "image/jpeg",
    });
});

test("a photo that is not on the phone has no upload part", async () => {
    expect(await photos.uploadPart("one")).toBeNull();
});

test("a photo can be removed twice", async () => {
    await photos.keep("one", "file:///lamp.jpg");
    await photos.remove("one");
    await photos.remove("one");

    expect(await photos.uriOf("one")).toBeNull();
});

test("clearing takes one account's photos and leaves another's", async () => {
    const others = photoFolder("another account");
    await photos.keep("one", "file:///lamp.jpg");
    await others.keep("one", "file:///vase.jpg");

    await photos.clear();

    expect(await photos.uriOf("one")).toBeNull();
    expect(await others.uriOf("one")).not.toBeNull();
});

test("a picture that cannot be read fails in plain words", async () => {
    ImageResizer.createResizedImage.mockRejectedValueOnce(
        new Error("Unable to load source image from path"),
    );

    await expect(photos.keep("one", "file:///broken.jpg")).rejects.toThrow(
        "Couldn't save that photo",
    );
});
