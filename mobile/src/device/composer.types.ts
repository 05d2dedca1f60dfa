// The phone's own message, mail and dialler apps. The visitor still has to press Send or Call.

/** Each gives false when the device has no such app. */
export interface Composer {
  /** Some phones cut the body at an "&", so leave those out. */
  sms(phones: readonly string[], body: string): Promise<boolean>;
  email(addresses: readonly string[], subject?: string, body?: string): Promise<boolean>;
  call(phone: string): Promise<boolean>;
}
