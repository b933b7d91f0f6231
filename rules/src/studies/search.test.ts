import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSearch } from './search';

const ITEMS = [
    { names: ['North Sydney Girls High School'], localities: ['Crows Nest'] },
    { names: ['Sydney Girls High School'], localities: ['Surry Hills'] },
    { names: ["St Joseph's College"], localities: ['Geelong'] },
    { names: ["St Joseph's College"], localities: ['Hunters Hill'] },
    { names: ['Saint Ignatius College'], localities: ['Athelstone'] },
    { names: ['Mount Waverley Secondary College'] },
    { names: ['Penleigh & Essendon Grammar School'] },
    { names: ['Lycée Condorcet'] },
    { names: ['MacRobertson Girls High School'] },
    { names: ['La Trobe University'] },
    { names: ['English Extension 2', 'Ext 2', '4U'] },
    { names: ['Mathematics Extension 1', 'Ext 1', '3U'] },
    { names: ['Mathematics Extension 2', 'Ext 2', '4U'] },
    { names: ['Mathematical Methods'] },
    { names: ['Chemistry'] },
    { names: ['中文'] },
    { names: ['🎻'] },
];
const search = createSearch(ITEMS, (item) => item);

describe('search', () => {
    it.each([
        ['a prefix', 'chem', 'Chemistry'],
        ['a word from the middle', 'METHODS', 'Mathematical Methods'],
        ['the whole name first', 'sydney girls', 'Sydney Girls High School'],
        ['any word order', 'girls north', 'North Sydney Girls High School'],
        ['initials', 'nsg', 'North Sydney Girls High School'],
        ['St for Saint', 'st ignatius', 'Saint Ignatius College'],
        ['Mt for Mount', 'mt wav', 'Mount Waverley Secondary College'],
        [
            'and for &',
            'penleigh and essendon',
            'Penleigh & Essendon Grammar School',
        ],
        ['no accent', 'lycee', 'Lycée Condorcet'],
        ['a missing letter', 'chemstry', 'Chemistry'],
        ['swapped letters', 'mathematical mehtods', 'Mathematical Methods'],
        ['an extra word', 'condorcet lycee maroubra', 'Lycée Condorcet'],
        ['a stray space', 'mac rob', 'MacRobertson Girls High School'],
        ['a missing space', 'latrobe', 'La Trobe University'],
        ['an alias', 'ext1', 'Mathematics Extension 1'],
        [
            'an alias and a word of the name',
            '4u maths',
            'Mathematics Extension 2',
        ],
        ['another script', '文', '中文'],
        ['an emoji', '🎻', '🎻'],
    ])('finds by %s', (_, query, name) => {
        expect(search(query, 5)[0]?.names[0]).toBe(name);
    });

    it('tells namesakes apart by locality', () => {
        expect(search('Saint Joseph’s hunters', 1)).toEqual([ITEMS[3]]);
    });

    it('finds nothing when only common words match', () => {
        expect(search('hogwarts quidditch school', 5)).toEqual([]);
        expect(search('?!', 5)).toEqual([]);
    });

    it('lists the first items for a blank query', () => {
        expect(search(' ', 2)).toEqual(ITEMS.slice(0, 2));
    });

    it('answers any text with distinct items, within the limit', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), (query) => {
                const found = search(query, 3);
                expect(found.length).toBeLessThanOrEqual(3);
                expect(new Set(found).size).toBe(found.length);
            })
        );
    });
});
