// The practical part of a park's page: hours, fees, rules and contacts, and which of them are still missing.
import type { Park } from '@guide/core/model';
import { readablePhone } from '@guide/core/phone';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { callPark, emailPark } from '../../services/parkContact';
import { useAppSelector } from '../../store/appStore';
import { selectCatalog, selectParkTrails } from '../../store/catalogSelectors';
import { Group, ItemRow, Panel, Txt } from '../common';
import { CodePills } from './CodePills';

export function ParkFacts({ park }: { park: Park }) {
  const { t, say } = useWords();
  const lacksTrails = useAppSelector(
    state =>
      selectCatalog(state).sitesLoaded && selectParkTrails(state, park.id).length === 0 && park.trailIds.length === 0,
  );
  const policy = say.prose(park.policy);
  const facts = [
    { title: t('parks.park.hours'), details: say.prose(park.hours), icon: 'clock-outline' },
    { title: t('parks.park.fees'), details: say.prose(park.fees), icon: 'ticket-outline' },
    { title: t('parks.park.address'), details: park.address, icon: 'map-marker-outline' },
    { title: t('parks.park.accessibility'), details: say.prose(park.accessibility), icon: 'wheelchair-accessibility' },
  ] as const;
  const known = facts.filter(({ details }) => details);
  const missing = dotted(
    lacksTrails && t('parks.park.trails'),
    ...facts.map(({ title, details }) => !details && title),
    park.amenities.length === 0 && t('parks.park.amenities'),
    !policy && t('parks.park.policy'),
    !park.phone && !park.email && t('parks.park.contact'),
  );
  return (
    <>
      {known.length > 0 && (
        <Group title={t('parks.park.visiting')}>
          <Panel>
            {known.map(fact => (
              <ItemRow key={fact.title} {...fact} />
            ))}
          </Panel>
        </Group>
      )}
      <CodePills title={t('parks.park.amenities')} group="amenity" codes={park.amenities} />
      {policy ? (
        <Group title={t('parks.park.policy')}>
          <Panel>
            <Txt selectable>{policy}</Txt>
          </Panel>
        </Group>
      ) : null}
      {park.phone || park.email ? (
        <Group title={t('parks.park.contact')}>
          <Panel>
            {park.phone ? (
              <ItemRow
                icon="phone-outline"
                title={t('parks.park.call')}
                details={readablePhone(park.phone)}
                onPress={() => callPark(park.phone)}
              />
            ) : null}
            {park.email ? (
              <ItemRow
                icon="email-outline"
                title={t('parks.park.email')}
                details={park.email}
                onPress={() => emailPark(park.email)}
              />
            ) : null}
          </Panel>
        </Group>
      ) : null}
      {missing ? (
        <Panel>
          <ItemRow icon="file-document-edit-outline" title={t('parks.park.unpublished')} details={missing} />
        </Panel>
      ) : null}
      {park.attribution ? <Txt variant="small">{t('parks.park.credit', { name: say.mapSource(park) })}</Txt> : null}
    </>
  );
}
