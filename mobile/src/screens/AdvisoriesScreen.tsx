// Every advisory in force, the most severe first, and then those to come.
import { advisoriesInForce } from '@guide/core/model';
import { AdvisoryCard } from '../components/bulletins/AdvisoryCard';
import { Group, NothingHere, Page, Txt } from '../components/common';
import { LastUpdated } from '../components/home/LastUpdated';
import { OnceArrived } from '../components/park/ContentPending';
import { useAdvisoriesInForce } from '../hooks/usePark';
import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { useWords } from '../hooks/useWords';
import { useAppSelector } from '../store/appStore';
import { selectAdvisories } from '../store/catalogSelectors';

export function AdvisoriesScreen() {
  const { t } = useWords();
  const now = useAdvisoriesInForce();
  const later = advisoriesInForce(useAppSelector(selectAdvisories), Date.now(), Infinity).filter(
    advisory => !now.includes(advisory),
  );
  const groups = Object.entries({ now, later }) as ['now' | 'later', typeof now][];
  return (
    <Page title={t('bulletins.advisories.title')} refresh={useSyncRefresh()}>
      {now.length + later.length === 0 && (
        <OnceArrived>
          <NothingHere
            icon="check-circle-outline"
            title={t('bulletins.advisories.emptyTitle')}
            body={t('bulletins.advisories.emptyBody')}
          />
        </OnceArrived>
      )}
      {groups
        .filter(([, advisories]) => advisories.length > 0)
        .map(([name, advisories]) => (
          <Group key={name} title={t(`bulletins.advisories.${name}`)}>
            {advisories.map(advisory => (
              <AdvisoryCard key={advisory.id} advisory={advisory} />
            ))}
          </Group>
        ))}
      <Txt variant="detail">{t('bulletins.advisories.onlyWhileOpen')}</Txt>
      <LastUpdated />
    </Page>
  );
}
