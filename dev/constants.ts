/** A `localStorage` entry with this key hides the development menu, for tests and screenshots. */
export const HIDE_MENU_STORAGE_KEY = 'absah.dev.hide-menu'
