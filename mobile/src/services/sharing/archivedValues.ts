// The settings and lists that travel in the personal archive, and how each joins what a phone already has.
import { ARCHIVE_INDEX, FileFault } from '@guide/core/formats';
import { E164Schema, IdSchema, LanguageSchema, VisitEditsSchema } from '@guide/core/model';
import { editsByVisit } from '@guide/core/visit';
import * as v from 'valibot';
import { EMERGENCY_CONTACTS_MAX, emergencyContacts, type EmergencyContact } from '../emergencyContacts';
import { favouriteParkIds } from '../favourites';
import { addVisitEdits } from '../journal/visitEdits';
import type { Persisted } from '../persisted';
import { recapRecords } from '../records';
import { chosenLanguage, chosenUnits } from '../settings';

function archived<T>(
  value: Pick<Persisted<T>, 'get' | 'set'>,
  schema: v.GenericSchema<unknown, T>,
  merge: (here: T, there: T) => T,
) {
  return {
    get: value.get as () => unknown,
    /** Null if the archive's value is not valid. */
    restorer(input: unknown) {
      const result = v.safeParse(schema, input);
      return result.success ? () => value.set(merge(value.get(), result.output)) : null;
    },
  };
}

const unlessChosen = <T>(here: T, there: T) => here ?? there;

const ContactSchema = v.object({ id: v.string(), name: v.string(), phone: E164Schema, email: v.nullable(v.string()) });

const ContactsSchema = v.array(ContactSchema);

const allContacts = (here: EmergencyContact[], there: EmergencyContact[]) => [
  ...here,
  ...there.filter(({ id, phone }) => !here.some(kept => kept.id === id || kept.phone === phone)),
];

const joinContacts = (here: EmergencyContact[], there: EmergencyContact[]) =>
  allContacts(here, there).slice(0, EMERGENCY_CONTACTS_MAX);

/** The contacts in an opened archive that this phone has no room for. */
export const contactsLeftOut = (values: Record<string, unknown>): EmergencyContact[] =>
  allContacts(emergencyContacts.get(), v.parse(ContactsSchema, values.emergencyContacts ?? [])).slice(
    EMERGENCY_CONTACTS_MAX,
  );

const VALUES = Object.entries({
  language: archived(chosenLanguage, v.nullable(LanguageSchema), unlessChosen),
  units: archived(chosenUnits, v.nullable(v.picklist(['metric', 'imperial'])), unlessChosen),
  favourites: archived(favouriteParkIds, v.array(IdSchema), (here, there) => [...new Set([...here, ...there])]),
  emergencyContacts: archived(emergencyContacts, ContactsSchema, joinContacts),
  visitEdits: archived(
    { get: () => editsByVisit(recapRecords.get()), set: addVisitEdits },
    v.record(v.string(), VisitEditsSchema),
    (_here, there) => there,
  ),
});

export const valuesToArchive = () => Object.fromEntries(VALUES.map(([name, value]) => [name, value.get()]));

/** Checks every value, and gives the functions that store them. */
export const valueRestorers = (values: Record<string, unknown>) =>
  VALUES.filter(([name]) => name in values).map(([name, value]) => {
    const restore = value.restorer(values[name]);
    if (!restore) throw new FileFault('archiveDamaged', { entry: `${ARCHIVE_INDEX} (${name})` });
    return restore;
  });
