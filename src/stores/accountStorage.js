import { createAsyncStorage } from "@react-native-async-storage/async-storage";

/**
 * An AsyncStorage database of one account's own. After `erase()` it ignores writes, so that an
 * answer arriving late cannot leave the account's data on the phone.
 */
export function openAccountStorage(accountId) {
    const database = createAsyncStorage(`account-${accountId}`);
    let isErased = false;

    return {
        getItem: key => database.getItem(key),
        getMany: keys => database.getMany(keys),
        getAllKeys: () => database.getAllKeys(),
        removeItem: key => database.removeItem(key),
        removeMany: keys => database.removeMany(keys),
        async setItem(key, value) {
            if (!isErased) await database.setItem(key, value);
        },
        async setMany(entries) {
            if (!isErased) await database.setMany(entries);
        },
        erase() {
            isErased = true;
            return database.clear();
        },
    };
}
