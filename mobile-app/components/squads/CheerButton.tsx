import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';

interface Props {
    nickname: string;
    cheered: boolean;
    onCheer(): void;
}

export function CheerButton({ nickname, cheered, onCheer }: Props) {
    const tone = cheered ? 'positive' : 'link';
    const title = cheered ? 'Cheered' : 'Cheer';
    return (
        <Tap
            aria-label={`${title} ${nickname}`}
            disabled={cheered}
            onPress={onCheer}
            style={layout.middle}
        >
            <Icon
                name={cheered ? 'check' : 'hand-clap'}
                tone={tone}
                size={22}
            />
            <Text size="footnote" tone={tone}>
                {title}
            </Text>
        </Tap>
    );
}
