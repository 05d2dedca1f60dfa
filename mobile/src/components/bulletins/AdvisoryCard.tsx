// One advisory in a list. A critical one is red.
import type { Advisory, Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { t as translate } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { zoneOf } from '../../services/catalog';
import { palette, SEVERITY_LOOKS, space } from '../../theme';
import { Flanked, Glyph, ItemCard, Panel, Txt } from '../common';

/** Where and when it applies. */
export function advisoryScope(
  { startsAt, endsAt }: Advisory,
  park: Park | undefined,
  say: Wording,
  nowMs: number,
): string {
  const when = (moment: string) => ({ when: say.dateTime(moment, zoneOf(park)) });
  return dotted(
    park ? say.parkName(park) : translate('bulletins.advisories.statewide'),
    Date.parse(startsAt) > nowMs && translate('bulletins.advisories.from', when(startsAt)),
    endsAt ? translate('bulletins.advisories.until', when(endsAt)) : translate('bulletins.advisories.openEnded'),
  );
}

export function AdvisoryCard({ advisory }: { advisory: Advisory }) {
  const { say } = useWords();
  const navigation = useNavigation();
  const details = advisoryScope(advisory, usePark(advisory.parkId), say, useNow());
  const title = say.prose(advisory.title);
  const open = () => navigation.navigate('Advisory', { advisoryId: advisory.id });
  const { icon, ink } = SEVERITY_LOOKS[advisory.severity];
  if (advisory.severity !== 'critical')
    return <ItemCard edge={ink} icon={icon} title={title} details={details} onPress={open} />;
  return (
    <Panel onPress={open} spoken={`${say.code('severity', 'critical')}: ${title}. ${details}`} style={styles.critical}>
      <Flanked mark={<Glyph name={icon} size={24} color={palette.onFill} />} chevron={palette.onFill}>
        <Txt variant="strong" tone="onFill">
          {title}
        </Txt>
        <Txt variant="detail" tone="onFill">
          {details}
        </Txt>
      </Flanked>
    </Panel>
  );
}

const styles = StyleSheet.create({
  critical: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: 10,
    backgroundColor: palette.critical,
    borderColor: palette.critical,
  },
});
