// What the visitor has allowed the app to use. The photo picker needs no permission.

export type Permission = 'location' | 'backgroundLocation' | 'camera' | 'contacts' | 'calendar' | 'notifications';

/** `askable` shows the system's prompt on request. Only Settings can change `denied`. */
export type PermissionState = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface Permissions {
  check(permission: Permission): Promise<PermissionState>;
  /** Prompts if it can. Anything but `granted` is a no; `askable` means that Android would prompt once more. */
  request(permission: Permission): Promise<PermissionState>;
}
