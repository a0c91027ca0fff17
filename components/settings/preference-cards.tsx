import Building from 'lucide-react-native/icons/building';
import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactNode, useState } from 'react';

import { AltitudeSheet } from '@/components/calculator/altitude-sheet';
import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { ChoiceGroup, createOptions } from '@/components/shared/choice-group';
import { LinkRow } from '@/components/shared/link-row';
import { UNIT_SYSTEM_LABELS } from '@/constants/labels';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { formatAltitudeNote } from '@/domain/units/air-properties';
import { type Quantity, UNITS } from '@/domain/units/units';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { APPEARANCES, type Settings, UNIT_SYSTEMS } from '@/types/records';

import { CompanySheet } from './company-sheet';

const UNIT_OPTIONS = createOptions(UNIT_SYSTEMS, UNIT_SYSTEM_LABELS);
const APPEARANCE_OPTIONS = createOptions(APPEARANCES, { system: 'System', light: 'Light', dark: 'Dark' });
const LISTED_QUANTITIES: Quantity[] = [
  'temperature',
  'humidityRatio',
  'enthalpy',
  'specificVolume',
  'vaporPressure',
  'length',
];

export function PreferenceCards(): ReactNode {
  const { settingsStore } = useServices();
  const { unitSystem, appearance, defaultAltitudeFt, companyName } = useSettings();
  const showFailure = useFailureToast();
  const [openSheet, setOpenSheet] = useState<'altitude' | 'company' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveSettings(values: Partial<Settings>): void {
    settingsStore.updateSettings(values).catch((error: unknown) => showFailure('Setting not saved', error));
  }

  return (
    <>
      <Card title="Units">
        <ChoiceGroup
          label="Units"
          options={UNIT_OPTIONS}
          value={unitSystem}
          onChange={(value) => saveSettings({ unitSystem: value })}
        />
        <AppText variant="detail" color="muted" className="pt-2">
          {LISTED_QUANTITIES.map((quantity) => UNITS[unitSystem][quantity].symbol).join(', ')}. Meter readings
          and goals are never converted.
        </AppText>
      </Card>
      <Card title="Appearance">
        <ChoiceGroup
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => saveSettings({ appearance: value })}
        />
      </Card>
      <Card className="py-1">
        <LinkRow
          icon={Mountain}
          label="Default altitude"
          detail={formatAltitudeNote(defaultAltitudeFt, unitSystem)}
          onPress={() => setOpenSheet('altitude')}
        />
        <LinkRow
          icon={Building}
          label="Company"
          detail={companyName ?? 'Name and contact line for reports'}
          hasDivider
          onPress={() => setOpenSheet('company')}
        />
      </Card>
      {openSheet === 'altitude' && (
        <AltitudeSheet
          title="Default altitude"
          message="Used by the calculator and for new jobs. Existing jobs keep their own altitude."
          altitudeFt={defaultAltitudeFt}
          onSave={(altitudeFt) => settingsStore.updateSettings({ defaultAltitudeFt: altitudeFt })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'company' && <CompanySheet onClose={closeSheet} />}
    </>
  );
}
