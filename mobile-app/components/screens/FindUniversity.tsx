import {
    PlaceSearch,
    type PlaceSearchData,
} from '@/components/studies/PlaceSearch';

export function FindUniversity(search: PlaceSearchData) {
    return (
        <PlaceSearch
            {...search}
            label="Find your university"
            placeholder="Name or initials"
        />
    );
}
