import { FileButton, type FileData } from '@/components/account/FileButton';
import { Sheet } from '@/components/kit/Sheet';

export function CalendarSheet({
    file,
    onClose,
}: {
    file: FileData;
    onClose(): void;
}) {
    return (
        <Sheet
            title="Add to calendar"
            description="Open this file with your calendar app. Each coming date has an alert the evening before. If a date changes, add them again."
            closeTitle="Close"
            onClose={onClose}
        >
            <FileButton title="Get calendar file" {...file} />
        </Sheet>
    );
}
