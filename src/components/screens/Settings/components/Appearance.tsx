import { ChoiceChips, Group } from 'src/components/common';
import { usePrefs } from 'src/hooks/usePrefs';
import { useWording } from 'src/hooks/useWording';
import { LANGUAGE_CHOICES, THEME_CHOICES } from 'src/types/preferences';
import AccentPicker from './AccentPicker';
import StylePicker from './StylePicker';

const Appearance = () => {
  const { t } = useWording();
  const [prefs, change] = usePrefs();
  const accentName = t(`settings.accents.${prefs.accent}`);
  return (
    <>
      <Group title={`${t('settings.accent')} · ${accentName}`}>
        <AccentPicker
          value={prefs.accent}
          onChange={accent => change({ accent })}
        />
      </Group>
      <Group title={t('settings.style')}>
        <StylePicker
          value={prefs.style}
          onChange={style => change({ style })}
        />
      </Group>
      <Group title={t('settings.theme')}>
        <ChoiceChips
          label={t('settings.theme')}
          value={prefs.theme}
          onChange={theme => change({ theme })}
          choices={THEME_CHOICES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
        />
      </Group>
      <Group title={t('settings.language')}>
        <ChoiceChips
          label={t('settings.language')}
          value={prefs.language}
          onChange={language => change({ language })}
          choices={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
        />
      </Group>
    </>
  );
};

export default Appearance;
