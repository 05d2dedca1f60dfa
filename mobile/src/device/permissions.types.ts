// What the visitor has allowed the app to use. The photo picker needs no permission, and recording needs only
// location "while using the app", because it always starts on screen.

export type Permission = 'location' | 'camera' | 'contacts' | 'calendar' | 'notifications';

/** `askable` shows the system's prompt on request. Only Settings can change `denied`. */
export type PermissionState = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface Permissions {
  check(permission: Permission): Promise<PermissionState>;
  /** Prompts if it can. Anything but `granted` is a no; `askable` means that Android would prompt once more. */
  request(permission: Permission): Promise<PermissionState>;
}
