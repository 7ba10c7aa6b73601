// Stands in for react-native-fs on a real folder, and is as strict as the phones are.
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { fileURLToPath } from "node:url";

const root = fs.mkdtempSync(`${tmpdir()}/tagworth-`);

export const DocumentDirectoryPath = `${root}/documents`;
export const CachesDirectoryPath = `${root}/caches`;

export const exists = async path => fs.existsSync(path);
export const mkdir = async path => fs.mkdirSync(path, { recursive: true });
export const unlink = async path => fs.rmSync(path, { recursive: true });
export const stat = async uri => fs.statSync(fileURLToPath(uri));
export const { writeFile } = fs.promises;
export const downloadFile = jest.fn();

export async function moveFile(from, to) {
    fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL);
    fs.rmSync(from);
}

export const textAt = uri => fs.readFileSync(fileURLToPath(uri), "utf8");

beforeEach(() => mkdir(CachesDirectoryPath));
afterEach(() => unlink(root));
