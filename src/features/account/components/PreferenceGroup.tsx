import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../shared/components/ChoiceRows';
import { ListGroup } from '../../../shared/components/ListGroup';
import { updatePreferences, usePreferencesStore } from '../../../store/preferences';
import { requireRig, saveRig, useUnits } from '../../../store/rig/rigStore';
import { OptionRow } from './OptionRow';

const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
const MAP_THEME_SOURCES = ['timeOfDay', 'system'] as const;

export function PreferenceGroup(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { isVoiceEnabled, mapThemeSource } = usePreferencesStore();
  return (
    <ListGroup title={t('account.settings.preferences')}>
      <OptionRow
        label={t('account.settings.units')}
        icon="ruler"
        value={units}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`rig.unitSystems.${value}`),
          description: t(`account.settings.unitExamples.${value}`),
        }))}
        onChange={(value) => saveRig({ ...requireRig(), units: value })}
      />
      <SwitchRow
        label={t('account.settings.voice')}
        icon={isVoiceEnabled ? 'volume-high' : 'volume-off'}
        isChecked={isVoiceEnabled}
        onChange={(value) => updatePreferences({ isVoiceEnabled: value })}
      />
      <OptionRow
        label={t('account.settings.mapTheme')}
        icon="weather-night"
        value={mapThemeSource}
        options={MAP_THEME_SOURCES.map((value) => ({
          value,
          label: t(`account.settings.mapThemeSources.${value}`),
          description: t(`account.settings.mapThemeDescriptions.${value}`),
        }))}
        onChange={(value) => updatePreferences({ mapThemeSource: value })}
      />
    </ListGroup>
  );
}
