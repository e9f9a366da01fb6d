import { Camera, CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { loadQrDecoder } from '@/platform/qr-decoder';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, useColours } from '@/ui/theme';

type CameraState = 'starting' | 'on' | 'refused' | 'failed';

const PROBLEMS = {
  refused: {
    title: "Can't use the camera",
    message:
      'Allow Tree Jobs to use it in your settings, or ask them to send you their link and paste it here.',
  },
  failed: {
    title: "The scanner didn't start",
    message: 'Check your signal and that nothing else is using the camera, or paste their link instead.',
  },
};

async function startCamera(): Promise<CameraState> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'refused';
  await loadQrDecoder();
  return 'on';
}

/** On the web `onScan` is read once, when the camera starts, so it must not depend on later state. */
export default function Viewfinder({ isBusy, onScan }: { isBusy: boolean; onScan: (text: string) => void }) {
  const { canopy, hiVis } = useColours();
  const [state, setState] = useState<CameraState>('starting');
  useEffect(() => {
    if (state === 'starting') startCamera().then(setState, () => setState('failed'));
  }, [state]);

  if (state === 'refused' || state === 'failed') {
    return (
      <EmptyState icon="camera" {...PROBLEMS[state]}>
        {state === 'refused' && Platform.OS !== 'web' && (
          <Button label="Open settings" onPress={Linking.openSettings} />
        )}
        <Button icon="renew" label="Try again" onPress={() => setState('starting')} />
      </EmptyState>
    );
  }
  const scanning = isBusy ? 'Connecting…' : 'Point the camera at their QR code';
  return (
    <Column gap="lg" style={{ alignItems: 'center' }}>
      <View style={[styles.window, { backgroundColor: canopy }]}>
        {state === 'on' && (
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => setState('failed')}
          />
        )}
        <View style={[styles.target, { borderColor: hiVis }]} />
      </View>
      <Text role="status" variant="strong" style={{ textAlign: 'center' }}>
        {state === 'on' ? scanning : 'Starting the camera…'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  window: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
  },
  target: { width: '70%', aspectRatio: 1, borderWidth: 3, borderRadius: radius.lg },
});
