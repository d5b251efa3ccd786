/** The Android package and the iOS bundle id. To sign for iOS, change it to one your team owns. */
export const APP_ID = "app.diaryorganizer";
/** The container that the iOS app shares with its widgets. */
export const APP_GROUP = `group.${APP_ID}`;
export const SCHEME = "diary-organizer";
