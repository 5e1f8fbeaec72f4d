import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BackHeader } from '../../components/BackHeader';
import { ErrorText } from '../../components/ErrorText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionList } from '../../components/OptionList';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Toggle } from '../../components/Toggle';
import { useAppStores } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { LANGUAGES } from '../../locales/createLocale';
import { useLocale } from '../../locales/LocaleContext';

const THEME_OPTIONS = ['automatic', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = ['automatic', ...LANGUAGES] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useLocale();
  const preferences = useStore(useAppStores().preferenceStore);
  const { runAction: updatePreferences, errorMessage } = useAsyncAction(
    preferences.updatePreferences,
  );
  return (
    <Screen header={<BackHeader title={t('appearance.title')} />}>
      <ErrorText message={errorMessage} />
      <SectionLabel label={t('appearance.theme')} />
      <OptionList
        label={t('appearance.theme')}
        options={THEME_OPTIONS.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <SectionLabel label={t('appearance.language')} />
      <OptionList
        label={t('appearance.language')}
        options={LANGUAGE_OPTIONS.map((value) => ({
          value,
          label: t(`appearance.languages.${value}`),
        }))}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <ListCard>
        <ListRow
          icon="pulse"
          tone="ot2"
          title={t('appearance.haptics')}
          subtitle={t('appearance.hapticsHint')}
          accessory={
            <Toggle
              label={t('appearance.haptics')}
              value={preferences.isHapticsEnabled}
              onChange={(isHapticsEnabled) => updatePreferences({ isHapticsEnabled })}
            />
          }
        />
      </ListCard>
    </Screen>
  );
}
