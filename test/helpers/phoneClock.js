const REAL_TIMER_APIS = [
    "hrtime",
    "nextTick",
    "performance",
    "queueMicrotask",
    ...["Immediate", "Interval", "Timeout"].flatMap(name => [`set${name}`, `clear${name}`]),
];

/** Sets the phones' wall clock to `instant`, from where it runs on. `jest.useRealTimers()` ends it. */
export const setPhoneClock = instant =>
    jest.useFakeTimers({ now: new Date(instant), doNotFake: REAL_TIMER_APIS, advanceTimers: true });
