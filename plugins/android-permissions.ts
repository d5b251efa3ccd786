/**
 * Beside these, the libraries declare the calendar, notification, boot, wake-lock,
 * biometric and screen-capture ones. expo-screen-capture fails at start without its own.
 */
export const PERMISSIONS = [
  "android.permission.VIBRATE",
  // Without an exact alarm, Android may hold a reminder back by many minutes.
  "android.permission.USE_EXACT_ALARM",
];

/** Android 12's name for exact alarms. Later versions start with it denied. */
export const OLD_EXACT_ALARM = "android.permission.SCHEDULE_EXACT_ALARM";

export const INTERNET = "android.permission.INTERNET";

/** Declared by the template or a library, and not used. */
export const BLOCKED_PERMISSIONS = [
  INTERNET,
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",

  // WorkManager, which runs the widget task with no network condition and no foreground service.
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.FOREGROUND_SERVICE",

  // expo-notifications brings Firebase Messaging, Play's install referrer and ShortcutBadger.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
