// Puts something in the visitor's own calendar, and says how it went.
import { calendar } from '../device/calendar';
import type { CalendarEntry } from '../device/calendar.types';
import { links } from '../device/links';
import { t } from '../i18n';
import { toast } from './prompts';

export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  const outcome = await calendar.add(entry);
  if (outcome === 'added') toast(t('bulletins.events.added'));
  if (outcome === 'denied')
    toast(t('bulletins.events.calendarDenied'), {
      label: t('common.openSettings'),
      onPress: () => void links.openSettings(),
    });
}
