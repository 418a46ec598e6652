/** Makes the provider's weather codes agree with their hour, and with the amounts beside them. */

import { HOUR } from '../time';
import { conditionOf } from '../weather/codes';
import { allHours, hoursFrom, quartersOf } from '../weather/forecast';
import { agreedCode, isFallingCode, OVERCAST } from '../weather/precipitation';
import type { Snapshot, Value } from '../weather/snapshot';

/** The sky of a dry hour, from the codes stamped at its start and at its end. */
function skyBetween(opening: Value, closing: Value): Value {
  if (opening !== null && !isFallingCode(opening)) return opening;
  // Cloud changes slowly, so the end's can stand in. Fog there would come an hour early.
  if (isFallingCode(closing) || conditionOf(closing).sky === 'fog') return OVERCAST;
  return closing ?? (opening === null ? null : OVERCAST);
}

/**
 * One code tells of two times: what fell in the hour before its stamp, or else the sky at the stamp
 * itself. Takes hours that each have the code stamped at their end.
 */
function agreeHours(snapshot: Snapshot): Snapshot {
  const hours = allHours(snapshot);
  const code = hours.map((hour, row) => {
    const opening = (hours[row - 1] ?? hour).code;
    const sky = skyBetween(opening, hour.code);
    return agreedCode({ ...hour, code: isFallingCode(hour.code) ? hour.code : sky }, sky);
  });
  return { ...snapshot, hourly: { ...snapshot.hourly, code } };
}

/** The current reading has no amount, so it takes that of the quarter hour that it opens. */
function agreeCurrent(snapshot: Snapshot): Snapshot {
  const { current } = snapshot;
  const [hour] = current ? hoursFrom(snapshot, current.time, 1) : [];
  if (!current || current.code === null || !hour) return snapshot;
  const quarter = quartersOf(snapshot).find(
    ({ time }) => time <= current.time && current.time < time + HOUR / 4,
  );
  const precipMm = quarter?.mmPerHour ?? hour.precipMm;
  const share = hour.precipMm && precipMm !== null ? precipMm / hour.precipMm : 1;
  const isHourWetter = Boolean(precipMm) && !isFallingCode(current.code);
  const falling = {
    code: isHourWetter ? hour.code : current.code,
    precipMm,
    snowCm: hour.snowCm && hour.snowCm * share,
    tempC: current.tempC ?? hour.tempC,
  };
  return {
    ...snapshot,
    current: { ...current, code: agreedCode(falling, skyBetween(null, hour.code)) },
  };
}

export const agreeCodes = (snapshot: Snapshot): Snapshot => agreeCurrent(agreeHours(snapshot));
