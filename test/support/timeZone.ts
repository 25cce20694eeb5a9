let offsetSpy: jest.SpyInstance | undefined;

afterEach(() => offsetSpy?.mockRestore());

/** Makes Date report the UTC offsets of the IANA zone `timeZone`, until the test ends. */
export function mockTimeZone(timeZone: string) {
  const format = new Intl.DateTimeFormat("en-GB", { timeZone, timeZoneName: "longOffset" });
  offsetSpy = jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function (
    this: Date,
  ) {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(format.format(this))!;
    return (sign === "+" ? -1 : 1) * (60 * Number(hours) + Number(minutes));
  });
}
