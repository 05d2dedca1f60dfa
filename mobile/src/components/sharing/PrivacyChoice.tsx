// Who may see a place: exact, park only or hidden.
import { PLACE_PRIVACIES, privacyOf, type PlacePrivacy, type Waypoint } from '@guide/core/model';
import { useWords } from '../../hooks/useWords';
import { waypointRecords } from '../../services/records';
import { Choice, Txt } from '../common';

const EXPLANATIONS = { exact: 'oneExact', park: 'onePark', hidden: 'oneHidden' } as const;

export function PrivacyOptions(props: {
  label: string;
  value: PlacePrivacy;
  onChange(privacy: PlacePrivacy): unknown;
}) {
  const { say } = useWords();
  return <Choice {...props} options={PLACE_PRIVACIES.map(value => ({ value, label: say.code('privacy', value) }))} />;
}

/** Saves to the waypoint, so the choice holds in every later share. */
export function PrivacyChoice({ waypoint, bare }: { waypoint: Waypoint; bare?: boolean }) {
  const { t } = useWords();
  const privacy = privacyOf(waypoint);
  return (
    <>
      <PrivacyOptions
        label={t('sharing.place.of', { title: waypoint.title })}
        value={privacy}
        onChange={chosen => waypointRecords.update(waypoint.id, { privacy: chosen })}
      />
      {!bare && (
        <Txt variant="detail">
          {t(`sharing.place.${EXPLANATIONS[privacy === 'park' && !waypoint.parkId ? 'hidden' : privacy]}`)}
        </Txt>
      )}
    </>
  );
}
