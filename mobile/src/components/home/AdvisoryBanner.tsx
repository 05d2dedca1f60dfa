// The most pressing advisories, critical first, with a way to the rest.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAdvisoriesInForce } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme';
import { AdvisoryCard } from '../bulletins/AdvisoryCard';
import { ActionButton } from '../common';

const CRITICAL_SHOWN = 3;

export function AdvisoryBanner() {
  const { t } = useWords();
  const navigation = useNavigation();
  const advisories = useAdvisoriesInForce();
  const shown = advisories.filter(({ severity }, at) => at === 0 || (severity === 'critical' && at < CRITICAL_SHOWN));
  const count = advisories.length - shown.length;
  return (
    <>
      {shown.map(advisory => (
        <AdvisoryCard key={advisory.id} advisory={advisory} />
      ))}
      {count > 0 && (
        <ActionButton
          kind="quiet"
          label={t('parks.home.moreAdvisories', { count })}
          onPress={() => navigation.navigate('Advisories')}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { marginVertical: -space.gap } });
