import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function KeyPoseRow({ poses }: { poses: number[] }): ReactElement {
  return (
    <View style={styles.row}>
      {poses.map((source, index) => (
        <Image
          key={index}
          source={source}
          contentFit="contain"
          style={styles.pose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pose: { flex: 1 },
});
