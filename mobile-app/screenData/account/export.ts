import { useState } from 'react';

import { type ExportName, useExport } from '@/api/resources/account/exports';
import type { DataExport, ExportSheet } from '@/components/account/ExportSheet';
import type { FileData } from '@/components/account/FileButton';
import { shareFile } from '@/device/shareFile';
import type { ScreenData } from '@/screenData/ScreenData';

/** A file is fetched before the tap that shares it, which a browser insists on. */
export function useFileData(name: ExportName): FileData {
    const { file, unsent, load } = useExport(name);
    return { load, unsent, onShare: async () => file && shareFile(file) };
}

export function useExportData(): ScreenData<typeof ExportSheet, 'onClose'> {
    const [chosen, onChoose] = useState<DataExport>('sessions');
    return { chosen, onChoose, file: useFileData(chosen) };
}
