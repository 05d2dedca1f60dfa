// The compass, pointing at a target if it was given one or the visitor is being guided.
import { useState } from 'react';
import { ActionButton, Notice, Page, useSheet } from '../components/common';
import { useFriendTarget } from '../components/friends/useFriendTarget';
import { CompassTargetSheet } from '../components/guidance/CompassTargetSheet';
import { CompassView } from '../components/guidance/CompassView';
import { useWords } from '../hooks/useWords';
import type { WayTarget } from '../services/guidance/state';
import { useAppSelector } from '../store/appStore';
import { selectPlannedWay } from '../store/guidance';

/** Parameters can come from a link, so they may be anything. */
function targetIn(params: AppRoutes['Compass']): WayTarget | undefined {
  const [lat, lng] = [params?.lat, params?.lng].map(text => parseFloat(text ?? ''));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { name: params?.name ?? '', lat, lng } : undefined;
}

export function CompassScreen({ route }: ScreenProps<'Compass'>) {
  const { t } = useWords();
  const sheet = useSheet();
  const guidedTo = useAppSelector(selectPlannedWay)?.target;
  const [choice, setChoice] = useState<{ target: WayTarget | null; over: unknown }>();
  const chosenHere = choice && choice.over === route.params ? choice : undefined;
  const friend = useFriendTarget(chosenHere ? undefined : route.params?.groupId, route.params?.userId);
  const given = friend === undefined ? (targetIn(route.params) ?? guidedTo ?? null) : friend;
  const target = chosenHere ? chosenHere.target : given;
  const choose = (chosen: WayTarget | null) => {
    sheet.close();
    setChoice({ target: chosen, over: route.params });
  };
  return (
    <Page title={t('guidance.compass.title')}>
      <CompassView target={target} onClear={() => choose(null)}>
        {friend === null && <Notice text={t('friends.targetGone')} />}
        <ActionButton
          kind="outline"
          icon="crosshairs"
          label={t(target ? 'guidance.compass.change' : 'guidance.compass.choose')}
          onPress={sheet.open}
        />
      </CompassView>
      {sheet.props.visible && <CompassTargetSheet onChoose={choose} onClose={sheet.close} />}
    </Page>
  );
}
