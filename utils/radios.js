import * as z from 'zod';

export const radioSchema = z.object({
  id: z.uuid(),
  nickname: z.string(),
  model: z.string(),
  serial: z.string(),
  ip: z.string().min(1),
  port: z.int().min(1).max(65_535),
  lastSeen: z.iso.datetime(),
  favorite: z.boolean(),
  stationClientId: z.string().optional(),
});

/** A radio is identified by its serial, or by its address if it reports none. */
export function getRadioKey({serial, ip, port}) {
  return serial || `${ip}:${port}`;
}

export function findSameRadio(radios, radio) {
  return radios.find(other => getRadioKey(other) === getRadioKey(radio));
}

// Discovery sends "_" for a space in the nickname.
export function getRadioName({nickname, model, ip}) {
  return nickname?.replaceAll('_', ' ') || model || ip;
}

/** Joins both lists: favorites first, then radios on the network, then by name. */
export function mergeRadioLists(savedRadios, discoveredRadios) {
  return [
    ...discoveredRadios.map(radio => ({
      favorite: false,
      ...findSameRadio(savedRadios, radio),
      ...radio,
      isDiscovered: true,
    })),
    ...savedRadios
      .filter(radio => !findSameRadio(discoveredRadios, radio))
      .map(radio => ({...radio, isDiscovered: false})),
  ].sort(
    (left, right) =>
      right.favorite - left.favorite ||
      right.isDiscovered - left.isDiscovered ||
      getRadioName(left).localeCompare(getRadioName(right)),
  );
}
