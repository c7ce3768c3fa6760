// A browser has all of Intl.
export {};
