// A new or changed advisory, above the tab bar until it is opened, dismissed or lifted.
import { useNavigation } from '@react-navigation/native';
import { useAdvisoriesInForce } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dismissAdvisory } from '../../services/raisedAdvisories';
import { useAppSelector } from '../../store/appStore';
import { selectRaisedAdvisoryIds } from '../../store/bulletins';
import { SEVERITY_LOOKS } from '../../theme';
import { Strip } from '../common';

export function RaisedAdvisoryStrip() {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const raised = useAppSelector(selectRaisedAdvisoryIds);
  const advisory = useAdvisoriesInForce().find(({ id }) => raised.includes(id));
  if (!advisory) return null;
  const { id, severity, title } = advisory;
  return (
    <Strip
      tone={severity === 'info' ? 'active' : severity}
      icon={SEVERITY_LOOKS[severity].icon}
      text={t('bulletins.advisories.raised', { severity: say.code('severity', severity), title: say.prose(title) })}
      onPress={() => navigation.navigate('Advisory', { advisoryId: id })}
      end={{ icon: 'close', label: t('bulletins.advisories.dismiss'), onPress: () => dismissAdvisory(id) }}
    />
  );
}
