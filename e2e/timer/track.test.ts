import { expect, test } from 'vitest';

import { setHidden } from '../support/installed';
import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const NOTE_SOUNDS = `
    window.chimes = 0;
    window.tracks = [];
    window.Audio = class extends Audio {
        constructor() { super(); tracks.push(this); }
    };
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
        chimes += 1;
        start.call(this);
    };
`;

async function touchPhone(nickname: string) {
    const student = await world.student(nickname);
    const phone = await student.phone({ hasTouch: true, isMobile: true });
    await phone.context.addInitScript(NOTE_SOUNDS);
    await phone.page.reload();
    return phone;
}

const trackOf = (phone: Pick<Phone, 'page'>) => () =>
    phone.page.evaluate<{ src: string; second: number } | null>(`
        tracks[0]?.getAttribute('src') ? {
            src: tracks[0].src,
            playing: !tracks[0].paused,
            loops: tracks[0].loop,
            second: Math.floor(tracks[0].currentTime),
            seconds: tracks[0].duration,
            card: navigator.mediaSession.metadata.artist,
        } : navigator.mediaSession.metadata
    `);

async function startRound(phone: Phone) {
    await phone.tap('Length: Open');
    await phone.tap('25 min', 'radio');
    // Only the page's clock runs on, and a reply from the server would undo that.
    await phone.cutApi();
    await phone.tap('Start');
    await phone.tap('Show on Lock Screen');
}

test('a laptop is not offered it, and a phone plays nothing until asked', async () => {
    const laptop = await (await world.student('Laptop')).phone();
    await laptop.tap('Start');
    await laptop.see(/^Today/);
    expect(await laptop.role('button', /Lock Screen/).count()).toBe(0);

    const phone = await touchPhone('Listener');
    await phone.tap('Start');
    await phone.see(/stops your music/);
    expect(await phone.page.evaluate('tracks.length')).toBe(0);
});

test('offline, one track holds a round and its overtime, and a break has its own', async () => {
    const phone = await touchPhone('Rounds');
    const track = trackOf(phone);
    await startRound(phone);
    await expect.poll(track).toMatchObject({ playing: true, seconds: 30 * 60 });
    const { src } = (await track())!;

    await setHidden(phone.page, true);
    await phone.page.clock.fastForward('24:50');
    await expect
        .poll(async () => (await track())!.second)
        .toBeGreaterThan(24 * 60 + 49);
    await expect
        .poll(track)
        .toMatchObject({ src, playing: true, card: 'Overtime' });
    expect(await phone.page.evaluate('chimes')).toBe(0);

    await setHidden(phone.page, false);
    await phone.tap('Take a break');
    await expect.poll(track).toMatchObject({
        playing: true,
        seconds: 10 * 60,
        card: expect.stringMatching(/^Break until 16:30/),
    });
});

test('once the sound is stopped, only a tap on its notice brings it back, and the page chimes meanwhile', async () => {
    const phone = await touchPhone('Earbud');
    const track = trackOf(phone);
    await startRound(phone);
    await expect.poll(track).toMatchObject({ playing: true });

    await phone.page.evaluate('tracks[0].pause()');
    await phone.see('Tap for sound');
    await setHidden(phone.page, true);
    await setHidden(phone.page, false);
    await phone.text('Chemistry').click();
    await phone.page.clock.fastForward('25:00');
    await expect.poll(() => phone.page.evaluate('chimes')).toBe(1);
    expect(await track()).toMatchObject({
        playing: false,
        card: 'Sound off · timer still running',
    });

    await phone.tap(/^Tap for sound/);
    await expect.poll(track).toMatchObject({ playing: true, card: 'Overtime' });
    await phone.notSee('Tap for sound');
});

test('a track that will not open says so, and the page chimes in its place', async () => {
    const phone = await touchPhone('Unplayable');
    await phone.page.evaluate(`
        const addressOf = URL.createObjectURL;
        URL.createObjectURL = () => addressOf(new Blob(['no sound']));
    `);
    await startRound(phone);
    await phone.see('Tap for sound');
    await phone.page.clock.fastForward('25:00');
    await expect.poll(() => phone.page.evaluate('chimes')).toBe(1);
});

test('the choice is remembered, and Off, Discard and sign-out leave no card', async () => {
    const phone = await touchPhone('Remembered');
    const track = trackOf(phone);
    await phone.tap('Start');
    await phone.tap('Show on Lock Screen');
    await phone.tap('Soft noise', 'radio');
    await expect.poll(track).toMatchObject({ playing: true, loops: true });
    await phone.tap('Discard');
    await expect.poll(track).toBeNull();

    await phone.page.reload();
    await phone.tap('Start');
    await expect.poll(track).toMatchObject({ playing: true });
    await phone.tap('Lock Screen: on');
    await phone.tap('Off', 'radio');
    await expect.poll(track).toBeNull();
    await phone.tap('Near-silence', 'radio');
    await phone.tap('Done');
    await expect.poll(track).toMatchObject({ playing: true });

    await phone.tap('Hide timer');
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.tap('Sign out');
    await phone.field('E-mail').waitFor();
    await expect.poll(track).toBeNull();
});

test('of two tabs, only the later plays, and the other does not chime over it', async () => {
    const phone = await touchPhone('Two tabs');
    await startRound(phone);
    const first = { page: phone.page };
    await expect.poll(trackOf(first)).toMatchObject({ playing: true });

    await phone.open();
    await phone.text('Chemistry').click();
    await expect.poll(trackOf(phone)).toMatchObject({ playing: true });
    await expect.poll(trackOf(first)).toMatchObject({ playing: false });
    await phone.page.clock.fastForward('25:00');
    await expect.poll(() => first.page.title()).toMatch(/over/);
    expect(await first.page.evaluate('chimes')).toBe(0);
});
