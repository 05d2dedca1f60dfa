// Accounts and friend groups.
import * as v from 'valibot';
import { IdSchema, LanguageSchema, TitleSchema } from './fields';

export const UserSchema = v.object({
  id: v.string(),
  providerSub: v.string(),
  displayName: TitleSchema,
  language: LanguageSchema,
  favouriteParkIds: v.array(IdSchema),
  pushToken: v.nullable(v.string()),
});
export type User = v.InferOutput<typeof UserSchema>;
