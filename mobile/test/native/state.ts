// Everything about the fake phone that outlives the app. Tests read and set it through `phone.state`.
const fresh = () => ({
  foreground: true,
  online: true,
  cellular: false,
  /** Writes use this up, and fail when it is gone. */
  freeBytes: 20e9,
  locationSwitch: true,
  /** False is "approximate location". */
  precise: true,
  /** `askable` prompts, and the visitor then gives the answer in `answers`, by default yes. */
  permissions: {
    location: 'granted',
    camera: 'granted',
    contacts: 'granted',
    calendar: 'granted',
    notifications: 'granted',
  } as Record<string, 'granted' | 'askable' | 'denied'>,
  answers: {} as Record<string, 'granted' | 'denied'>,
  /** The permissions that the visitor was prompted for, in order. */
  prompts: [] as string[],
  hasCompass: true,
  /** Schemes that no app on the phone opens, such as "sms" on a tablet. */
  missingApps: [] as string[],
  locale: { languages: ['en'], region: 'US', metric: false, clock24h: false },
  battery: { batteryLevel: 0.8, batteryState: 'unplugged', lowPowerMode: false },
  addressBook: [] as { givenName: string; familyName?: string; phones?: string[]; emails?: string[] }[],
  /** What the visitor does in the share sheet or the calendar form. */
  cancelsSheets: false,
  launchUrl: null as string | null,
  /** By the phone's own clock. */
  bootedAt: Date.now() - 3_600_000,

  openedUrls: [] as string[],
  shares: [] as { subject?: string; text?: string; files: { name: string; bytes: Buffer }[] }[],
  calendarEvents: [] as Record<string, unknown>[],
  vibrations: [] as unknown[],
  screenHeldOn: false,
  clipboard: '',
  keychain: new Map<string, string>(),
  /** Each request that left the phone, such as "GET /sync". */
  requests: [] as string[],
  /** Return a status to answer a request with, or "drop" to cut the connection. */
  intercept: null as null | ((method: string, path: string) => number | 'drop' | undefined | Promise<unknown>),

  /** What the next camera, library or file picker gives. With nothing here the visitor cancels. */
  picks: [] as { name: string; bytes: Uint8Array }[][],
  lastPosition: null as object | null,
  /** The background location service, and its own queue. */
  tracker: { enabled: false, moving: false, startedAt: 0, config: {} as Record<string, never>, queue: [] as object[] },
});

export const state = fresh();
export const resetState = () => Object.assign(state, fresh());
