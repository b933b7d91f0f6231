import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    focusLength,
    type Length,
    MINUTE_MS,
    paperLength,
    SECOND_MS,
    toIso,
} from '@study-timer-friends/rules';

import { drawnFaces, shownTitles } from '@/native-test/drawnFaces';
import {
    deliverShadeEvents,
    isFaceFolded,
    pressInShade,
    shade,
} from '@/native-test/fakes/notificationShade';
import { at, clock, wait, waitUntil } from '@/native-test/phone';
import {
    CHEMISTRY,
    kill,
    mockServer,
    openOnScreen,
    runFor,
    settle,
    startProcess,
    storeAccount,
    storedLedger,
} from '@/native-test/storedAccount';

async function start(length: Length | null = null) {
    const account = await openOnScreen();
    account.timer.start({ ...CHEMISTRY, length });
    await settle();
    return account;
}

/** Android starts the process, and ends it as soon as the task is over. */
async function pressWhileKilled(title: string) {
    kill();
    pressInShade(title);
    const opening = startProcess();
    let over = false;
    void deliverShadeEvents().then(() => (over = true));
    // Opening the account is slow on a cheap phone.
    wait(3 * SECOND_MS);
    const account = await opening;
    while (!over) await runFor(SECOND_MS);
    kill();
    return account;
}

function sleepUntil(time: string) {
    kill();
    waitUntil(time);
    // The app may never get to hear of a face that was shown meanwhile.
    shade.events.length = 0;
}

beforeEach(storeAccount);
afterEach(kill);

it('a Pause with the app killed is stored and sent with the time of the press', async () => {
    mockServer.online = true;
    clock.skewMs = 10 * MINUTE_MS;
    const account = await openOnScreen();
    // A reply from the server tells the app how wrong the phone's clock is.
    account.clock.timeRequest()(clock.trueNow, SECOND_MS);
    account.timer.start(CHEMISTRY);
    await settle();
    waitUntil('16:30');
    await pressWhileKilled('Pause');

    const { timer, queue } = await storedLedger();
    expect([timer.pausedAt, queue]).toEqual([at('16:30'), []]);
    expect(mockServer.received.at(-1)).toMatchObject({
        url: '/timer/pause',
        body: { id: timer.id, at: toIso(at('16:30')) },
    });
    expect(drawnFaces()).toMatchObject([
        { ticking: false, shownMs: 30 * MINUTE_MS },
    ]);
});

it('Pause, Resume and Finish work offline, and Finish opens the summary', async () => {
    await start();
    waitUntil('16:30');
    await pressWhileKilled('Pause');
    waitUntil('16:40');
    await pressWhileKilled('Resume');
    waitUntil('17:00');
    expect(drawnFaces()).toMatchObject([
        { ticking: true, shownMs: 50 * MINUTE_MS },
    ]);

    const { status } = await pressWhileKilled('Finish');
    expect([shade.launches, drawnFaces()]).toEqual([1, []]);
    const { timer, queue } = await storedLedger();
    expect(timer).toBeNull();
    expect(queue.at(-1).write).toMatchObject({
        id: status.getState().summaryOf,
        span: {
            endedAt: at('17:00'),
            pauses: [{ from: at('16:30'), to: at('16:40') }],
        },
    });
});

it('keeps the process alive until a slow disk has the press', async () => {
    await start();
    waitUntil('16:30');
    const write = jest.mocked(AsyncStorage.setItem);
    const promptly = write.getMockImplementation()!;
    write.mockImplementation(async (...entry) => {
        await new Promise((resume) => setTimeout(resume, 28 * SECOND_MS));
        await promptly(...entry);
    });
    await pressWhileKilled('Pause');
    write.mockImplementation(promptly);
    expect((await storedLedger()).timer.pausedAt).toBe(at('16:30'));
});

it('Finish only opens a paper until pens down', async () => {
    const { timer, ledger, status } = await start(paperLength(5, 60));
    timer.hide();
    waitUntil('17:04');
    pressInShade('Finish');
    void deliverShadeEvents();
    await settle();
    expect(ledger.getState().timer).not.toBeNull();
    expect(status.getState().minimisedSittingId).toBeNull();

    waitUntil('17:06');
    await pressWhileKilled('Finish');
    expect((await storedLedger()).timer).toBeNull();
});

it('a press meant for an earlier timer leaves the present one alone', async () => {
    const { timer, ledger } = await start();
    pressInShade('Pause');
    timer.discard();
    timer.start(CHEMISTRY);
    void deliverShadeEvents();
    await settle();
    expect(ledger.getState().timer?.pausedAt).toBeNull();
});

it('a tap on the notification opens the timer', async () => {
    const { timer, status } = await start();
    timer.hide();
    pressInShade();
    await deliverShadeEvents();
    await settle();
    expect(status.getState().minimisedSittingId).toBeNull();
});

it('the buttons follow a round and its break, with the app killed', async () => {
    await start(focusLength(25));
    sleepUntil('16:27');
    await pressWhileKilled('Take a break');
    expect((await storedLedger()).timer).toMatchObject({
        pausedAt: at('16:27'),
        breakMs: 5 * MINUTE_MS,
    });

    sleepUntil('16:40');
    await pressWhileKilled('Start round 2');
    waitUntil('16:45');
    expect(drawnFaces()).toMatchObject([
        {
            text: expect.stringContaining('Chemistry · Round 2'),
            ticking: true,
            shownMs: 20 * MINUTE_MS,
        },
    ]);
});

it('Pause after hours untouched stops the timer at once, and leaves the question to its summary', async () => {
    await start();
    waitUntil('20:30');
    await pressWhileKilled('Pause');
    expect((await storedLedger()).timer).toMatchObject({
        pausedAt: at('20:30'),
        mayHaveRunOn: true,
    });
});

it('a signal folds the buttons away for half a minute at most, and only on Android 16', async () => {
    await start(focusLength(25));
    sleepUntil('16:25');
    wait(SECOND_MS);
    expect(shownTitles()).toEqual(['Time’s up']);
    expect([15, 16].map(isFaceFolded)).toEqual([false, true]);

    wait(29 * SECOND_MS);
    expect([shownTitles(), isFaceFolded(16)]).toEqual([[], false]);
});
