import { expect, it } from 'vitest';

import { isAbusive } from './abuse';

it('refuses abuse, however it is spelt', () => {
    const abuse = [
        'fuck',
        'FuckYou',
        'f.u.c.k off',
        'fu\u0441k',
        'fuuuuck',
        'fück',
        'sh1t',
        '$hit',
        'b!tch',
        'Shithead',
        'BigDick69',
        'asshole',
        'xXslutXx',
        'Mia is a retard',
        'n1gger',
        'kill yourself',
        'Paki',
        'Jap',
        'dirty japs',
        'Nazi crew',
        'Moby is a dick',
        'Sex with Ed',
        'Nazi Germany fuck yeah',
    ];
    expect(abuse.filter((name) => !isAbusive(name))).toEqual([]);
});

it('passes real names and plain words', () => {
    const names = [
        'Akshit',
        'Anushka',
        'Dickson',
        'Cummins',
        'Harshita',
        'Yamashita',
        'Fukuda',
        'Hancock',
        'Analise',
        'Titus',
        'Nazia',
        'Ngọc Bích',
        'Fu Ming',
        'Shi Ting',
        'Van Dyke',
        'Slutsky',
        'Scunthorpe',
        'Sussex',
        'Assessment crew',
        'Magna Cum Laude',
        'Room A55',
        'Nazi Germany essay group',
        'Moby Dick readers',
        'Sex Ed',
        'Hitler’s rise',
        'Sex-linked traits',
        'Pakistan Studies',
        'Japanese',
        'Japneet',
        '中文',
        '✨Mia✨',
    ];
    expect(names.filter(isAbusive)).toEqual([]);
});
