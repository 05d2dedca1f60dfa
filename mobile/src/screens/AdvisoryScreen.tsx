// One advisory, with the trails that it closes.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { advisoryScope } from '../components/bulletins/AdvisoryCard';
import { ParkLink } from '../components/bulletins/ParkLink';
import { Group, ItemCard, Notice, Page, Txt } from '../components/common';
import { ContentPending } from '../components/park/ContentPending';
import { useNow } from '../hooks/useNow';
import { usePark } from '../hooks/usePark';
import { useWords } from '../hooks/useWords';
import { dotted } from '../i18n/wording';
import { attempt } from '../services/prompts';
import { dismissAdvisory } from '../services/raisedAdvisories';
import { useAppSelector } from '../store/appStore';
import { selectAdvisories, selectTrails } from '../store/catalogSelectors';
import { palette } from '../theme';

const TONES = { info: 'info', warning: 'warning', critical: 'error' } as const;

export function AdvisoryScreen({ route: { params } }: ScreenProps<'Advisory'>) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const advisory = useAppSelector(state => selectAdvisories(state).find(({ id }) => id === params.advisoryId));
  const park = usePark(advisory?.parkId);
  const trails = useAppSelector(selectTrails);
  useEffect(() => void attempt(() => dismissAdvisory(params.advisoryId)), [params.advisoryId]);
  if (!advisory) return <ContentPending />;

  const { severity, title, body, endsAt, closedTrailIds } = advisory;
  const ended = endsAt !== null && Date.parse(endsAt) <= now;
  const closed = ended ? [] : trails.filter(trail => trail.segmentIds.some(id => closedTrailIds.includes(id)));
  return (
    <Page title={t('bulletins.advisories.one')}>
      <Txt variant="display">{say.prose(title)}</Txt>
      {ended ? (
        <Notice tone="good" text={t('bulletins.advisories.ended')} />
      ) : (
        <Notice
          tone={TONES[severity]}
          text={dotted(say.code('severity', severity), advisoryScope(advisory, park, say, now))}
        />
      )}
      <Txt selectable>{say.prose(body)}</Txt>
      {closed.length > 0 && (
        <Group title={t('bulletins.advisories.closed')}>
          {closed.map(trail => (
            <ItemCard
              key={trail.id}
              edge={palette.destructiveText}
              icon="cancel"
              title={trail.name}
              onPress={() => navigation.navigate('Trail', { trailId: trail.id })}
            />
          ))}
        </Group>
      )}
      <ParkLink park={park} />
    </Page>
  );
}
