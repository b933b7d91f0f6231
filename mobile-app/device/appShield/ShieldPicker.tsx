import { type FC, useEffect } from 'react';

import type { ShieldPickerProps } from './contract';

/** Only iOS has a picker. Elsewhere it closes as soon as it is mounted. */
export const ShieldPicker: FC<ShieldPickerProps> = ({ onClose }) => {
    useEffect(() => {
        onClose();
    }, [onClose]);
    return null;
};
