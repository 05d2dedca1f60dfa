// The More tab: safety, the agency's bulletins, the account and settings.
import { useNavigation } from '@react-navigation/native';
import { ItemCard, ItemRow, Page } from '../components/common';
import { SettingsCard } from '../components/more/SettingsCard';
import { StorageRows } from '../components/more/StorageRows';
import { WordingChoices } from '../components/more/WordingChoices';
import { useWords } from '../hooks/useWords';
import { selectSignedInUser } from '../store/account';
import { useAppSelector } from '../store/appStore';
import { selectEmergencyContacts } from '../store/safety';
import { palette } from '../theme';

export function MoreScreen() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const user = useAppSelector(selectSignedInUser);
  const contacts = useAppSelector(selectEmergencyContacts);
  return (
    <Page title={t('common.tabs.more')}>
      <SettingsCard title={t('more.safety')}>
        <ItemRow
          icon="alert-octagon"
          iconColor={palette.destructiveText}
          title={t('safety.sos.title')}
          details={t('more.sosDetails')}
          onPress={() => navigate('Sos')}
        />
        <ItemRow
          icon="account-heart"
          title={t('safety.contacts.title')}
          details={t('more.contactCount', { count: contacts.length })}
          onPress={() => navigate('Contacts')}
        />
      </SettingsCard>
      <SettingsCard title={t('more.parks')}>
        <ItemRow
          icon="alert-circle-outline"
          title={t('bulletins.advisories.title')}
          onPress={() => navigate('Advisories')}
        />
        <ItemRow icon="calendar-star" title={t('bulletins.events.title')} onPress={() => navigate('Events')} />
        <ItemRow icon="newspaper-variant-outline" title={t('bulletins.news.title')} onPress={() => navigate('News')} />
      </SettingsCard>
      <SettingsCard title={t('more.you')}>
        <ItemRow
          icon="account-circle"
          title={t('more.account')}
          details={user?.email ?? t('more.noAccount')}
          onPress={() => navigate('Account')}
        />
        <ItemRow
          icon="account-group"
          title={t('more.friends')}
          details={t('more.friendsDetails')}
          onPress={() => navigate('Friends')}
        />
      </SettingsCard>
      <WordingChoices />
      <SettingsCard title={t('more.storage.title')}>
        <StorageRows />
      </SettingsCard>
      <ItemCard icon="information-outline" title={t('more.about.title')} onPress={() => navigate('About')} />
    </Page>
  );
}
