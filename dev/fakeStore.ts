/** The fake store's receipts have Google Play's form, with this package name and no real signature. */
export const FAKE_STORE_PACKAGE_NAME = 'test.gabarit.fakestore';
