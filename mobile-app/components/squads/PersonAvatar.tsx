import { Avatar } from '@/components/kit/Avatar';
import type { Person } from '@/viewModels';

interface Props {
    person: Person;
    live?: boolean;
}

export function PersonAvatar({ person, live }: Props) {
    return <Avatar name={person.nickname} id={person.userId} live={live} />;
}
