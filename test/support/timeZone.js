// Tests run in the time zone where it is about noon, so that "in 30 minutes" is always today.
// Workers inherit the offset, which keeps it constant for the whole run.
process.env.TEST_UTC_OFFSET_HOURS ??= String(12 - new Date().getUTCHours());

const UTC_OFFSET_HOURS = Number(process.env.TEST_UTC_OFFSET_HOURS);

// The sign in an Etc zone's name is the opposite of its offset's.
const TIME_ZONE = `Etc/GMT${UTC_OFFSET_HOURS > 0 ? '-' : '+'}${Math.abs(UTC_OFFSET_HOURS)}`;

module.exports = { TIME_ZONE, UTC_OFFSET_HOURS };
