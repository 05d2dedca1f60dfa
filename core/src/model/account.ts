// Accounts and friend groups: what the phone sends and what the server answers.
import * as v from 'valibot';
import {
  AmountSchema,
  IdSchema,
  InstantSchema,
  LanguageSchema,
  LatSchema,
  LngSchema,
  TitleSchema,
  UuidSchema,
} from './fields';

export const PASSWORD_MIN = 8;
export const GROUP_MEMBERS_MAX = 20;
export const SHARE_HOURS = [1, 4, 12] as const;
export type ShareHours = (typeof SHARE_HOURS)[number];
export const SHARE_HOURS_DEFAULT: ShareHours = 4;
export const INVITE_CODE_LENGTH = 6;
export const INVITE_HOURS = 48;
export const FAVOURITES_MAX = 1000;

/** A name that other people see, on one line. */
const NameSchema = v.pipe(
  TitleSchema,
  v.check(text => ![...text].some(character => character < ' '), 'must not hold control characters'),
);
const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail('must be an email address'),
);
const PasswordSchema = v.pipe(v.string(), v.nonEmpty('must not be empty'), v.maxLength(256));
const NewPasswordSchema = v.pipe(
  PasswordSchema,
  v.minLength(PASSWORD_MIN, `must be at least ${PASSWORD_MIN} characters`),
);

/** A code as people type it: in any case, with spaces or hyphens. */
const TypedCodeSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.transform(text => text.replace(/[\s-]/g, '').toUpperCase()),
  v.regex(/^[A-Z0-9]+$/, 'must be letters and digits'),
);

const ParkIdsSchema = v.pipe(v.array(IdSchema), v.maxLength(FAVOURITES_MAX));

export const UserSchema = v.object({
  id: v.string(),
  providerSub: v.string(),
  email: v.string(),
  displayName: NameSchema,
  language: LanguageSchema,
  favouriteParkIds: ParkIdsSchema,
  pushToken: v.nullable(v.pipe(v.string(), v.regex(/^[!-~]{1,4096}$/, 'must be printable ASCII'))),
});
export type User = v.InferOutput<typeof UserSchema>;

export const SignUpSchema = v.object({
  email: EmailSchema,
  password: NewPasswordSchema,
  displayName: NameSchema,
  language: v.optional(LanguageSchema, 'en'),
});
export type SignUp = v.InferOutput<typeof SignUpSchema>;

export const SignInSchema = v.object({ email: EmailSchema, password: PasswordSchema });
export type SignIn = v.InferOutput<typeof SignInSchema>;

/** `password` is the new one. */
export const RecoverySchema = v.object({
  email: EmailSchema,
  recoveryCode: TypedCodeSchema,
  password: NewPasswordSchema,
});
export type Recovery = v.InferOutput<typeof RecoverySchema>;

export const RefreshSchema = v.object({ refreshToken: v.pipe(v.string(), v.maxLength(512)) });
export const AccountDeletionSchema = v.object({ password: PasswordSchema });

/** Adding and removing favourites, unlike replacing the list, keeps what another phone has added. */
export const AccountChangeSchema = v.partial(
  v.object({
    ...v.pick(UserSchema, ['displayName', 'language', 'favouriteParkIds', 'pushToken']).entries,
    addFavourites: ParkIdsSchema,
    removeFavourites: ParkIdsSchema,
  }),
);
export type AccountChange = v.InferOutput<typeof AccountChangeSchema>;

export const SignedInSchema = v.object({ accessToken: v.string(), refreshToken: v.string(), user: UserSchema });
export type SignedIn = v.InferOutput<typeof SignedInSchema>;

/** The recovery code is shown this once, and works once. */
export const SignedUpSchema = v.object({ ...SignedInSchema.entries, recoveryCode: v.string() });
export type SignedUp = v.InferOutput<typeof SignedUpSchema>;

export const GroupMemberSchema = v.object({ id: v.string(), displayName: v.string(), joinedAt: InstantSchema });
export type GroupMember = v.InferOutput<typeof GroupMemberSchema>;

export const FriendGroupSchema = v.object({
  id: UuidSchema,
  name: NameSchema,
  inviteCode: v.string(),
  inviteExpiresAt: InstantSchema,
  ownerId: v.string(),
  memberIds: v.array(v.string()),
  /** In the order in which they joined. */
  members: v.array(GroupMemberSchema),
});
export type FriendGroup = v.InferOutput<typeof FriendGroupSchema>;

export const NewGroupSchema = v.pick(FriendGroupSchema, ['name']);
export const JoinGroupSchema = v.object({
  code: v.pipe(TypedCodeSchema, v.length(INVITE_CODE_LENGTH, `must be ${INVITE_CODE_LENGTH} characters`)),
});

export const ShareStartSchema = v.object({
  groupId: UuidSchema,
  hours: v.optional(v.picklist(SHARE_HOURS), SHARE_HOURS_DEFAULT),
});
export const SharePositionSchema = v.object({
  groupId: UuidSchema,
  lat: LatSchema,
  lng: LngSchema,
  accM: AmountSchema,
});
export type SharePosition = v.InferOutput<typeof SharePositionSchema>;

/** A share as its sharer sees it. */
export const LiveShareSchema = v.object({ userId: v.string(), groupId: UuidSchema, expiresAt: InstantSchema });
export type LiveShare = v.InferOutput<typeof LiveShareSchema>;

export const LocationShareSchema = v.object({
  ...LiveShareSchema.entries,
  ...SharePositionSchema.entries,
  displayName: v.string(),
  updatedAt: InstantSchema,
});
export type LocationShare = v.InferOutput<typeof LocationShareSchema>;

/** The answer to a position. It lists who can see it, so that the sharer learns when someone joins. */
export const ShareReceiptSchema = v.object({ ...LocationShareSchema.entries, members: v.array(GroupMemberSchema) });
export type ShareReceipt = v.InferOutput<typeof ShareReceiptSchema>;
