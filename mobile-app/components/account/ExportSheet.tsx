import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';

import { FileButton, type FileData } from './FileButton';

const EXPORTS = [
    ['sessions', 'Sessions', 'CSV, for a spreadsheet'],
    ['marks', 'Marks', 'CSV of results and practice papers'],
    ['account', 'Everything', 'JSON of all that is kept about you'],
] as const;

export type DataExport = (typeof EXPORTS)[number][0];

interface Props {
    chosen: DataExport;
    file: FileData;
    onChoose(name: DataExport): void;
    onClose(): void;
}

export function ExportSheet({ chosen, file, onChoose, onClose }: Props) {
    return (
        <Sheet title="Export your data" closeTitle="Close" onClose={onClose}>
            <Group>
                {EXPORTS.map(([name, title, detail]) => (
                    <Row
                        key={name}
                        title={title}
                        detail={detail}
                        choice={{ role: 'radio', checked: name === chosen }}
                        onPress={() => onChoose(name)}
                    />
                ))}
            </Group>
            <FileButton title="Save file" {...file} />
        </Sheet>
    );
}
