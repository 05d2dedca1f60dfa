// A record as the text of its cells, which `readCells` reads back.
import type { Position, Prose } from '@guide/core/model';
import { readablePhone } from '@guide/core/phone';
import { clockIn, dateIn, isPlainDate } from '@guide/core/time';
import { columnsOf, type Cells, type Field, type RecordShape, type Values } from './field';

function timeText(time: string, timeZone: string): string {
  return isPlainDate(time) ? time : `${dateIn(Date.parse(time), timeZone)} ${clockIn(Date.parse(time), timeZone)}`;
}

/** Lists are sorted, so that equal values always give equal text. */
function textOf(field: Field, value: unknown, timeZone: string): string {
  if (value === undefined || value === null) return '';
  switch (field.type) {
    case 'flag':
      return value ? 'yes' : '';
    case 'time':
      return timeText(value as string, timeZone);
    case 'phone':
      return readablePhone(value as string);
    case 'codes':
    case 'trails':
      return [...(value as string[])].sort().join('; ');
    case 'path':
      return (value as Position[]).map(([lng, lat]) => `${lat}, ${lng}`).join('\n');
    default:
      return String(value);
  }
}

export function writeCells({ fields }: RecordShape, record: object, timeZone: string): Cells {
  return Object.fromEntries(
    fields.flatMap(field => {
      const value = (record as Values)[field.key];
      const texts = field.bilingual
        ? [(value as Prose | undefined)?.en, (value as Prose | undefined)?.es]
        : [textOf(field, value, timeZone)];
      return columnsOf(field).map((column, at) => [column, texts[at] ?? '']);
    }),
  );
}

/** Text drops seconds and the order of lists, so a value whose text is unchanged is kept as it was. */
export function keepUnchanged(shape: RecordShape, values: Values, old: object, timeZone: string): Values {
  const [now, before] = [writeCells(shape, values, timeZone), writeCells(shape, old, timeZone)];
  const same = shape.fields.filter(field => columnsOf(field).every(column => now[column] === before[column]));
  return { ...values, ...Object.fromEntries(same.map(({ key }) => [key, (old as Values)[key]])) };
}
