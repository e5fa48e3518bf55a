import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../src/components/ListCard';
import { Section } from '../../src/components/Section';
import { SwitchRow } from '../../src/components/SwitchRow';
import type { FakePhotoPicker } from '../fakes/fakePhotoPicker';
import type { PanelProps } from './panelProps';

function PermissionSwitch({
  store,
}: Pick<FakePhotoPicker, 'store'>): ReactElement {
  const isCameraAllowed = useStore(store, state => state.isCameraAllowed);
  return (
    <SwitchRow
      title="Camera permission"
      isOn={isCameraAllowed}
      onChange={isOn => store.setState({ isCameraAllowed: isOn })}
    />
  );
}

/** On a phone, the system settings hold the permission. */
export function CameraSection({
  services: { browserServices },
}: PanelProps): ReactElement | null {
  return (
    browserServices && (
      <Section title="Camera">
        <ListCard>
          <PermissionSwitch store={browserServices.photoPicker.store} />
        </ListCard>
      </Section>
    )
  );
}
