import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { DeviceActivitySelectionSheetViewPersisted } from 'react-native-device-activity';

import { reconcileShields } from '@/device/reconciler';

import type { ShieldPickerProps } from './contract';
import { SELECTION_ID } from './screenTimeShield';

/** Shows the system's app picker while mounted. */
export const ShieldPicker: FC<ShieldPickerProps> = ({ onClose }) => (
    <DeviceActivitySelectionSheetViewPersisted
        style={styles.anchor}
        familyActivitySelectionId={SELECTION_ID}
        // Without this prop the picker opens empty, and saves that.
        includeEntireCategory={false}
        headerText="Choose the apps to block while your timer runs."
        onSelectionChange={reconcileShields}
        onDismissRequest={() => onClose()}
    />
);

const styles = StyleSheet.create({
    // The view draws nothing: it is what the system's sheet is presented from.
    anchor: { position: 'absolute', width: 1, height: 1 },
});
