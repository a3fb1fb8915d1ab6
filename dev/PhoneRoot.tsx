import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { App } from '@/App';
import { LazyDevControls } from './controls/LazyDevControls';
import { devServices } from './devServices';

/** Expo Go opens its own menu with three fingers. */
const TRIGGER_TOUCH_COUNT = 4;

/** Shows the app, and opens the dev controls on a four-finger touch. */
export function PhoneRoot() {
  const [areControlsOpen, setAreControlsOpen] = useState(false);
  const closeControls = () => setAreControlsOpen(false);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={({ nativeEvent }) => {
        if (nativeEvent.touches.length === TRIGGER_TOUCH_COUNT) setAreControlsOpen(true);
      }}
      testID="dev-phone-root"
    >
      <App services={devServices} />
      <Modal visible={areControlsOpen} animationType="slide" onRequestClose={closeControls}>
        <LazyDevControls onClose={closeControls} onRestart={() => void reloadAppAsync()} />
      </Modal>
    </View>
  );
}
