import { expect, test } from 'vitest';

import { withShortNames } from './shortNames';

const shorten = (...names: string[]) =>
    withShortNames(names.map((name) => ({ id: name, name, colour: 0 }))).map(
        ({ shortName }) => shortName
    );

test('only names that do not fit are shortened, and no further than they need', () => {
    expect(
        shorten(
            'Mathematics',
            'English Advanced',
            'Mathematics Extension 1',
            '中文'
        )
    ).toEqual(['Mathematics', 'English Advanced', 'Maths Ext 1', '中文']);
});

test('two subjects never come to read the same', () => {
    expect(shorten('Mathematics Advanced', 'Maths Advanced')).toEqual([
        'Mathematics Advanced',
        'Maths Advanced',
    ]);
});
