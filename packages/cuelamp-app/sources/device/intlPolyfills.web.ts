// Browsers implement all of Intl that the app uses.
export {};
