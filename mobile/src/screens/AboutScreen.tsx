// What this guide is, what it does with the visitor's data, and whose work it uses.
import { Group, Notice, Page, Txt } from '../components/common';
import { config } from '../config/config';
import { useWords } from '../hooks/useWords';
import { useAppSelector } from '../store/appStore';
import { selectGuideInfo, selectParks } from '../store/catalogSelectors';

const NOTICES = ['local', 'account', 'friends', 'maps'] as const;

export function AboutScreen() {
  const { t, say } = useWords();
  const guide = useAppSelector(selectGuideInfo);
  const sources = new Set(useAppSelector(selectParks).map(say.mapSource));
  return (
    <Page title={t('more.about.title')}>
      {guide.name ? <Txt variant="display">{guide.name}</Txt> : null}
      <Txt variant="detail">{t('more.about.version', { version: config.version })}</Txt>
      {guide.sample && <Notice text={t('more.about.sample')} />}
      <Group title={t('more.about.privacy')}>
        {NOTICES.map(notice => (
          <Txt key={notice}>{t(`more.about.notice.${notice}`)}</Txt>
        ))}
      </Group>
      <Group title={t('more.about.credits')}>
        {[...sources, t('map.legend.outlines'), t('more.about.software')].filter(Boolean).map(credit => (
          <Txt key={credit} variant="detail">
            {credit}
          </Txt>
        ))}
      </Group>
    </Page>
  );
}
