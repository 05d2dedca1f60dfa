// The operator's description of their own weather feed, such as `tempF=now.temp,windMph=now.wind,condition=now.sky`.
import * as v from 'valibot';

const path = v.optional(v.pipe(v.string(), v.nonEmpty('must name a field of the feed')));

export const FeedFieldsSchema = v.pipe(
  v.string(),
  v.transform(text => Object.fromEntries(text.split(',').map(pair => pair.split('=').map(part => part.trim())))),
  v.strictObject(
    { tempC: path, tempF: path, windKph: path, windMph: path, windMs: path, condition: path, fetchedAt: path },
    'is not one of tempC, tempF, windKph, windMph, windMs, condition and fetchedAt',
  ),
  v.check(({ tempC, tempF }) => !!(tempC ?? tempF), 'must map tempC or tempF'),
  v.check(({ windKph, windMph, windMs }) => !!(windKph ?? windMph ?? windMs), 'must map windKph, windMph or windMs'),
);
export type FeedFields = v.InferOutput<typeof FeedFieldsSchema>;
