const KEY = "session token";

export const keychain = {
    read: async () => localStorage.getItem(KEY),
    save: async token => localStorage.setItem(KEY, token),
    clear: async () => localStorage.removeItem(KEY),
};
