import moment from 'moment';

// A time of day is a local wall-clock time, "HH:mm".

export function toMinutesOfDay(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the instant at which timeOfDay occurs on dateKey in the device's current time zone. */
export function toLocalTimeMs(dateKey, timeOfDay) {
  return moment(`${dateKey}T${timeOfDay}`).valueOf();
}
