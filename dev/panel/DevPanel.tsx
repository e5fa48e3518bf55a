import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../src/components/Button';
import { colors, spacing } from '../../src/constants/theme';
import { BillingSection } from './BillingSection';
import { CameraSection } from './CameraSection';
import { NotificationsSection } from './NotificationsSection';
import type { PanelProps } from './panelProps';
import { SampleDataSection } from './SampleDataSection';
import { SharingSection } from './SharingSection';
import { SpeechSection } from './SpeechSection';

export function DevPanel(props: PanelProps): ReactElement {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <BillingSection {...props} />
      <SharingSection {...props} />
      <NotificationsSection {...props} />
      <CameraSection {...props} />
      <SampleDataSection {...props} />
      <SpeechSection {...props} />
      <Button
        variant="secondary"
        label="Restart app"
        onPress={props.onRestartApp}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.screenMargin },
});
