// The rules of a waypoint's typed fields, for the capture and edit screens.
import { NoteSchema, PlainDateSchema, TitleSchema, WAYPOINT_KINDS, type Waypoint } from '@guide/core/model';
import { clockIn, dateIn, instantIn } from '@guide/core/time';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { findPark, zoneOf } from '../../services/catalog';
import type { Unsaved } from '../../services/ownedRecords';
import { defaultTitle } from '../../services/waypoints/drafts';

const WaypointForm = v.object({
  type: v.picklist(WAYPOINT_KINDS),
  /** Left blank, it becomes the default title. */
  title: v.pipe(
    v.string(),
    v.transform(text => text.trim() || undefined),
    v.optional(TitleSchema),
  ),
  note: NoteSchema,
  date: v.pipe(v.string(), v.trim(), PlainDateSchema),
  clock: v.pipe(
    v.string(),
    v.transform(text => text.trim().padStart(5, '0')),
    v.isoTime(),
  ),
});

export function useWaypointForm({ type, title, note, createdAt, parkId }: Unsaved<Waypoint>) {
  const [{ zone, ...first }] = useState(() => {
    const [timeMs, parkZone] = [Date.parse(createdAt), zoneOf(findPark(parkId))];
    return { zone: parkZone, date: dateIn(timeMs, parkZone), clock: clockIn(timeMs, parkZone) };
  });
  const form = useForm({
    resolver: valibotResolver(WaypointForm),
    // A title that the visitor never typed follows the type and the day.
    defaultValues: { type, title: title === defaultTitle(type, createdAt) ? '' : title, note, ...first },
    mode: 'onTouched',
  });
  /** Null if the visitor left the time alone. */
  const typedTimeMs = (date: string, clock: string) =>
    date === first.date && clock === first.clock ? null : instantIn(date, clock, zone);
  return { ...form, typedTimeMs };
}

export type WaypointControl = ReturnType<typeof useWaypointForm>['control'];
