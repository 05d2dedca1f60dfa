// Small secrets, such as sign-in tokens. They stay on this phone, and can be read while it is locked.

export interface Keychain {
  get(key: string): Promise<string | null>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}
