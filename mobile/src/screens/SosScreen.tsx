// Asking for help. The coordinates and the emergency call stay on screen whatever else is missing.
import { readablePhone } from '@guide/core/phone';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton, CheckRow, Group, Notice, Page, Panel, Txt } from '../components/common';
import { AddContactButtons } from '../components/safety/AddContactButtons';
import { CoordinatesPanel } from '../components/safety/CoordinatesPanel';
import { composer } from '../device/composer';
import { useLiveFix, useLocationStatus } from '../hooks/useFix';
import { useNow } from '../hooks/useNow';
import { useIsCramped } from '../hooks/useTextRoom';
import { useWords } from '../hooks/useWords';
import { toast } from '../services/prompts';
import { composeSosEmail, composeSosText, sosMessage } from '../services/sos';
import { canLocate, needLocation } from '../services/whereabouts';
import { useAppSelector } from '../store/appStore';
import { selectGuideInfo } from '../store/catalogSelectors';
import { selectLatestFix } from '../store/phoneSelectors';
import { selectEmergencyContacts } from '../store/safety';
import { space } from '../theme';

export function SosScreen() {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const now = useNow(5000);
  // The last known fix serves even once location has been switched off.
  const kept = useAppSelector(selectLatestFix);
  const fix = useLiveFix() ?? kept;
  const locating = canLocate(useLocationStatus());
  const contacts = useAppSelector(selectEmergencyContacts);
  const number = useAppSelector(selectGuideInfo).emergencyNumber;
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [opened, setOpened] = useState<boolean>();
  const chosen = contacts.filter(({ id }) => !leftOut.includes(id));
  const call = async () => (await composer.call(number)) || toast(t('safety.sos.noDialler', { number }));
  // Large text on a small screen leaves room to pin only the call.
  const cramped = useIsCramped();
  const coordinates = <CoordinatesPanel fix={fix} now={now} />;

  return (
    <Page
      fixed
      title={t('safety.sos.title')}
      footer={
        <ActionButton
          kind="critical"
          icon="phone"
          label={t(cramped ? 'safety.sos.callShort' : 'safety.sos.call', { number })}
          onPress={call}
        />
      }
    >
      {!cramped && <View style={styles.pinned}>{coordinates}</View>}
      {/* Adding the first contact returns to the top, where the button to write to them appears. */}
      <ScrollView
        key={String(contacts.length > 0)}
        focusable
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {cramped && coordinates}
        {!locating && (
          <Notice
            tone="warning"
            text={t('safety.sos.needsLocation')}
            action={{ label: t('map.location.allow'), onPress: () => needLocation(t('safety.sos.needsLocation')) }}
          />
        )}
        {locating && !fix && <Notice text={t('safety.sos.searching')} />}
        {contacts.length === 0 ? (
          <Panel>
            <Txt variant="title">{t('safety.sos.addFirst')}</Txt>
            <Txt tone="secondary">{t('safety.sos.addFirstBody')}</Txt>
            <AddContactButtons />
          </Panel>
        ) : (
          <>
            <ActionButton
              icon="message-text"
              label={t('safety.sos.sms')}
              disabled={chosen.length === 0}
              onPress={() => composeSosText(chosen).then(setOpened)}
            />
            {opened === undefined ? (
              <Txt variant="detail" centred>
                {t('safety.sos.smsHint')}
              </Txt>
            ) : (
              <Notice
                tone={opened ? 'warning' : 'error'}
                text={t(opened ? 'safety.sos.handedOver' : 'safety.sos.noComposer')}
              />
            )}
            <Group
              title={t('safety.sos.to')}
              action={{ label: t('safety.contacts.manage'), onPress: () => navigation.navigate('Contacts') }}
            >
              <Panel style={styles.recipients}>
                {contacts.map(({ id, name, phone }) => (
                  <CheckRow
                    key={id}
                    label={name}
                    details={readablePhone(phone)}
                    checked={!leftOut.includes(id)}
                    onChange={on => setLeftOut(on ? leftOut.filter(other => other !== id) : [...leftOut, id])}
                  />
                ))}
              </Panel>
            </Group>
            <Group title={t('safety.sos.message')}>
              <Panel>
                <Txt selectable>{sosMessage(fix, now, say)}</Txt>
              </Panel>
            </Group>
            <ActionButton
              kind="outline"
              icon="email-outline"
              label={t('safety.sos.email')}
              onPress={() => composeSosEmail(chosen).then(setOpened)}
            />
          </>
        )}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.small },
  content: { paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom: space.gutter, gap: space.gap },
  recipients: { gap: 0, paddingVertical: space.tight },
});
