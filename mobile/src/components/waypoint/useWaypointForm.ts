// The rules of a waypoint's typed fields, for the capture and edit screens.
import { NoteSchema, PlainDateSchema, takenAt, TitleSchema, WAYPOINT_KINDS, type Waypoint } from '@guide/core/model';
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
  date: v.pipe(v.string(), v.trim(), PlainDateSchema, v.minValue('1800'), v.maxValue('9999')),
  clock: v.pipe(
    v.string(),
    v.transform(text => text.trim().padStart(5, '0')),
    v.isoTime(),
  ),
});

/** A photo that never had a date may go on without one. */
const UndatedForm = v.object({ ...WaypointForm.entries, date: v.union([v.literal(''), WaypointForm.entries.date]) });
const UNDATED = { date: '', clock: '12:00' };

export function useWaypointForm(waypoint: Unsaved<Waypoint>) {
  const { type, title, note, createdAt, undated, parkId } = waypoint;
  const [{ zone, ...first }] = useState(() => {
    const [timeMs, parkZone] = [Date.parse(createdAt), zoneOf(findPark(parkId))];
    return {
      zone: parkZone,
      ...(undated ? UNDATED : { date: dateIn(timeMs, parkZone), clock: clockIn(timeMs, parkZone) }),
    };
  });
  const form = useForm({
    resolver: valibotResolver(undated ? UndatedForm : WaypointForm),
    // A title that the visitor never typed follows the type and the day.
    defaultValues: { type, title: title === defaultTitle(type, takenAt(waypoint)) ? '' : title, note, ...first },
    mode: 'onTouched',
  });
  /** Null if the visitor left the time alone. */
  const typedTimeMs = (date: string, clock: string) =>
    !date || (date === first.date && clock === first.clock) ? null : instantIn(date, clock, zone);
  return { ...form, typedTimeMs };
}

export type WaypointControl = ReturnType<typeof useWaypointForm>['control'];
