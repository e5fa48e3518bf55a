import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { metricColors } from '../../constants/theme';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { settingsSchema } from '../models/settings';

export function PreferencesSection(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { weight, distance, time } = metricColors;
  return (
    <Section title="Training">
      <ListCard>
        <ListRow
          title="Weight"
          leading={<Icon name="weight" color={weight.color} />}
          trailing={
            <SegmentedControl
              isCompact
              label="Weight unit"
              options={settingsSchema.shape.weightUnit.options}
              selectedOption={settings.weightUnit}
              onSelect={weightUnit => updateSettings({ weightUnit })}
            />
          }
        />
        <ListRow
          title="Distance"
          leading={<Icon name="map-marker-distance" color={distance.color} />}
          trailing={
            <SegmentedControl
              isCompact
              label="Distance unit"
              options={settingsSchema.shape.distanceUnit.options}
              selectedOption={settings.distanceUnit}
              onSelect={distanceUnit => updateSettings({ distanceUnit })}
            />
          }
        />
        <SwitchRow
          title="Voice call-outs"
          leading={<Icon name="volume-high" color={time.color} />}
          isOn={settings.voice}
          onChange={voice => updateSettings({ voice })}
        />
      </ListCard>
    </Section>
  );
}
